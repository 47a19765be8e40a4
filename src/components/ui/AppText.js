import { Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** `variant` is a key of the theme's typography, and `color` a key of its colors. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors, typography, maxFontScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale.content}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
