import { useIsFocused } from '@react-navigation/native';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceStore } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import Button from './Button';
import FixedText from './FixedText';

const ENTRANCE_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
};

/**
 * A modal sheet, open while mounted. `footer` stays above the keyboard and defaults to a Done
 * button. The sheet hides while another screen, such as Paywall, covers its own.
 */
export default function BottomSheet({ title, onClose, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isReduceMotionEnabled = useDeviceStore((state) => state.isReduceMotionEnabled);
  if (!isFocused) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !isReduceMotionEnabled && ENTRANCE_ANIMATION,
          ]}
        >
          <FixedText
            role="heading"
            variant="cardTitle"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </FixedText>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer ?? <Button label="Done" onPress={onClose} />}</View>
        </Animated.View>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function createStyles({ colors, column, radius, spacing }) {
  return StyleSheet.create({
    // The reversed order puts the sheet before the backdrop in focus order.
    container: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.backdrop },
    backdrop: { flex: 1, minHeight: 8 },
    sheet: {
      ...column,
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    title: { paddingHorizontal: spacing.page, marginTop: 22, marginBottom: spacing.gap },
    content: { gap: 10, paddingHorizontal: spacing.page },
    footer: { gap: 6, paddingHorizontal: spacing.page, paddingVertical: spacing.gap },
  });
}
