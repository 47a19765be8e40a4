import { StyleSheet, Text } from 'react-native';

import { useStyles } from '../../hooks/useStyles';

/** The two-tone product name. As a logo, it does not follow the text size setting. */
export default function Wordmark({ suffix }) {
  const styles = useStyles(createStyles);

  return (
    <Text allowFontScaling={false} style={styles.wordmark}>
      <Text style={styles.firstPart}>Tide</Text>
      <Text style={styles.secondPart}>step</Text>
      {suffix}
    </Text>
  );
}

function createStyles({ colors, fonts }) {
  return StyleSheet.create({
    wordmark: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 32, letterSpacing: -0.6 },
    firstPart: { color: colors.wordmark },
    secondPart: { fontFamily: fonts.extraBoldItalic, color: colors.link },
  });
}
