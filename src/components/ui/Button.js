import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'link', text: 'link', danger: 'onDanger' };

export default function Button({
  label,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors, radius, shadows, touchTarget }) {
  return StyleSheet.create({
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      paddingHorizontal: 16,
      paddingVertical: 8,
      borderRadius: radius.control,
    },
    primary: { backgroundColor: colors.accent, boxShadow: shadows.glow },
    secondary: { backgroundColor: colors.accentBackground },
    danger: { backgroundColor: colors.danger },
    text: { minHeight: touchTarget, minWidth: touchTarget, paddingHorizontal: 0 },
    label: { flexShrink: 1 },
  });
}
