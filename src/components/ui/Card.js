import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import Touchable from './Touchable';

/** With `onPress`, the whole card is one button. */
export default function Card({ style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

function createStyles({ colors, radius, shadows, spacing }) {
  return StyleSheet.create({
    card: {
      gap: 10,
      padding: spacing.gap,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  });
}
