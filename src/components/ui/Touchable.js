import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

/** The latest press on any control. */
let lastPress = null;

/** Returns true for the second tap of a double tap whose first tap was on another control. */
function recordPress(controlId, event) {
  // A screen reader or keyboard activation has no position.
  if (!event?.nativeEvent.pageX) return false;

  const previousPress = lastPress;
  lastPress = {
    controlId,
    timeMs: event.timeStamp,
    x: event.nativeEvent.pageX,
    y: event.nativeEvent.pageY,
  };
  return (
    previousPress !== null &&
    previousPress.controlId !== controlId &&
    lastPress.timeMs - previousPress.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(lastPress.x - previousPress.x, lastPress.y - previousPress.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * The base of every control: a button role, and pressed and disabled states. `ignoresDoubleTap`
 * protects a consequential control that can appear under the finger between two quick taps.
 */
export default function Touchable({
  style,
  disabled,
  ignoresDoubleTap = false,
  onPress,
  ...pressableProps
}) {
  const controlId = useId();

  function handlePress(event) {
    const isSecondTap = recordPress(controlId, event);
    if (!isSecondTap || !ignoresDoubleTap) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
