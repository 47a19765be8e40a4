import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

const ICON_COLORS = {
  plain: 'text',
  quiet: 'textSecondary',
  muted: 'textSecondary',
  soft: 'link',
  accent: 'onAccent',
};

/** A decorative icon on a round background. */
export default function IconCircle({
  icon: Icon,
  variant = 'plain',
  size = 44,
  iconSize = 22,
  isFilled = false,
}) {
  const styles = useStyles(createStyles);
  const color = useTheme().colors[ICON_COLORS[variant]];

  return (
    <View aria-hidden style={[styles.circle, styles[variant], { width: size, height: size }]}>
      <Icon size={iconSize} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

function createStyles({ colors, radius, shadows }) {
  return StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    muted: { backgroundColor: colors.inputBackground },
    soft: { backgroundColor: colors.accentBackground },
    accent: { backgroundColor: colors.accent, boxShadow: shadows.glow },
  });
}
