import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A row that performs an action. */
export default function ActionRow({
  label,
  icon: Icon,
  color = 'link',
  isBusy = false,
  onPress,
  style,
}) {
  const { colors, row } = useTheme();

  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={[row, style]}>
      {Icon && <Icon size={21} color={colors[color]} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
