import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Badge from './Badge';
import { ChevronRightIcon } from './icons';
import Touchable from './Touchable';

/** A row that opens a sheet or a screen. */
export default function LinkRow({ label, value, isLocked = false, onPress }) {
  const { colors, row, splitRow } = useTheme();
  const accessibleName = [label, isLocked ? 'Pro' : value].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={row}>
      <View style={[splitRow, styles.content]}>
        <AppText style={styles.text}>{label}</AppText>
        {isLocked ? (
          <Badge label="Pro" />
        ) : (
          <AppText color="textSecondary" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <ChevronRightIcon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, marginRight: -6 },
  text: { flexShrink: 1 },
});
