import { StyleSheet, View } from 'react-native';

/** An air bubble. `diameter` is in points, so it stays round in a parent of any shape. */
export function Bubble({ left, top, diameter, palette }) {
  const { highlight, outline } = palette;
  const shadowOffset = diameter / 8;
  const bubbleStyle = {
    left,
    top,
    width: diameter,
    height: diameter,
    borderColor: `${highlight}70`,
    boxShadow: [
      `inset 0 ${-shadowOffset}px ${2 * shadowOffset}px ${highlight}50`,
      `inset 0 ${shadowOffset}px ${2 * shadowOffset}px ${outline}50`,
    ].join(', '),
  };
  return (
    <View style={[styles.bubble, bubbleStyle]}>
      <View style={[styles.highlight, { backgroundColor: highlight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', borderRadius: '50%', borderWidth: 1 },
  highlight: { top: '16%', left: '20%', width: '22%', height: '22%', borderRadius: '50%' },
});
