import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles } from '../../hooks/useStyles';
import ScreenHeader from './ScreenHeader';
import StorageNotices from './StorageNotices';
import Toast from './Toast';

/** The frame of a screen: safe areas, header, storage notices, toast and an optional footer. */
export default function Screen({ children, footer, ...headerProps }) {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScreenHeader {...headerProps} />
      <StorageNotices />
      <View style={styles.content}>
        {children}
        <View style={[styles.toastSlot, { bottom: footer ? 0 : bottom }]}>
          <Toast />
        </View>
      </View>
      {footer && <View style={{ paddingBottom: bottom }}>{footer}</View>}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    toastSlot: {
      position: 'absolute',
      left: 0,
      right: 0,
      marginBottom: spacing.gap,
      pointerEvents: 'box-none',
    },
  });
}
