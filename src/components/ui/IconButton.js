import IconCircle from './IconCircle';
import Touchable from './Touchable';

export default function IconButton({
  label,
  onPress,
  disabled,
  ignoresDoubleTap,
  style,
  ...iconProps
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      ignoresDoubleTap={ignoresDoubleTap}
      style={style}
    >
      <IconCircle {...iconProps} />
    </Touchable>
  );
}
