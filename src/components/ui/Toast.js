import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useToastStore } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import FixedText from './FixedText';
import Touchable from './Touchable';

/** Shows the current toast while the enclosing screen is focused. Each screen positions its own. */
export default function Toast() {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => state.toast);
  const runToastAction = useToastStore((state) => state.runToastAction);
  if (!toast || !isFocused) return null;

  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        <FixedText color="onToast" numberOfLines={3} style={styles.message}>
          {toast.message}
        </FixedText>
        {toast.onAction && (
          <Touchable onPress={runToastAction} style={styles.action}>
            <FixedText variant="bodyStrong" color="toastAction">
              {toast.actionLabel}
            </FixedText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

function createStyles({ colors, column, radius, row, shadows, spacing, touchTarget }) {
  return StyleSheet.create({
    container: { ...column, paddingHorizontal: spacing.page, pointerEvents: 'box-none' },
    toast: {
      ...row,
      paddingHorizontal: 18,
      borderRadius: radius.control,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: 6 },
    action: {
      minHeight: touchTarget,
      justifyContent: 'center',
      marginRight: -12,
      paddingHorizontal: 12,
    },
  });
}
