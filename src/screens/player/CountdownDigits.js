import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/ui';
import { useCountdown } from '../../hooks/useCountdown';

const MAX_FONT_SIZE = 116;
/** The font size per point of window width, for MM:SS and for H:MM:SS. */
const SHORT_TEXT_SCALE = 104 / 390;
const LONG_TEXT_SCALE = 78 / 390;

/** The only part of Player that renders on a tick. */
export default function CountdownDigits({ session, color }) {
  const { width } = useWindowDimensions();
  const { text, spokenText } = useCountdown(session);
  const scale = text.length > 'MM:SS'.length ? LONG_TEXT_SCALE : SHORT_TEXT_SCALE;
  const fontSize = Math.min(Math.round(width * scale), MAX_FONT_SIZE);

  return (
    <AppText
      role="timer"
      aria-label={spokenText}
      aria-live="off"
      variant="stepName"
      align="center"
      allowFontScaling={false}
      style={[styles.digits, { color, fontSize, lineHeight: Math.round(fontSize * 1.18) }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { alignSelf: 'stretch', fontVariant: ['tabular-nums'], letterSpacing: -3 },
});
