import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import AppText from './AppText';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 };

/** A labelled switch. The whole row is the touch target. */
export default function SwitchRow({ label, value, onValueChange }) {
  const styles = useStyles(createStyles);
  const thumbPosition = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, THUMB_TRANSITION, thumbPosition]} />
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radius, row }) {
  return StyleSheet.create({
    row,
    label: { flex: 1 },
    track: {
      width: 51,
      padding: 2,
      borderRadius: radius.round,
      backgroundColor: colors.controlBorder,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: { width: 27, height: 27, borderRadius: radius.round, backgroundColor: colors.thumb },
  });
}
