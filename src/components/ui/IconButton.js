import IconCircle from './IconCircle';
import Touchable from './Touchable';

export default function IconButton({ label, onPress, disabled, style, ...iconProps }) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={style}>
      <IconCircle {...iconProps} />
    </Touchable>
  );
}
