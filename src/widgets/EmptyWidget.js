import { Platform } from 'react-native';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { FILL_PARENT, WIDGET_RADIUS } from './widgetFrame';

/** Launchers can reopen the chooser of a placed widget from Android 12. */
const MIN_RECONFIGURE_API_LEVEL = 31;

/** The widget without a routine. Widget views cannot use hooks, so `theme` is a prop. */
export default function EmptyWidget({ isRoutineDeleted, theme }) {
  const styles = createStyles(theme);
  const title = isRoutineDeleted ? 'That routine isn’t here anymore' : 'Choose a routine';
  const hint =
    Platform.Version >= MIN_RECONFIGURE_API_LEVEL
      ? 'Touch and hold to edit this widget.'
      : 'Add this widget again to pick one.';

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${title}. ${hint}`}
      style={styles.frame}
    >
      <TextWidget text={title} maxLines={3} truncate="END" style={styles.title} />
      <TextWidget text={hint} maxLines={3} truncate="END" style={styles.hint} />
    </FlexWidget>
  );
}

function createStyles({ colors, fonts, spacing }) {
  return {
    frame: {
      ...FILL_PARENT,
      justifyContent: 'center',
      padding: spacing.gap,
      borderRadius: WIDGET_RADIUS,
      backgroundColor: colors.card,
    },
    title: { fontFamily: fonts.bold, fontSize: 15, color: colors.text },
    hint: { marginTop: 4, fontFamily: fonts.medium, fontSize: 12, color: colors.textSecondary },
  };
}
