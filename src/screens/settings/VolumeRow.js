import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui';
import { DEFAULT_CHIME_PACK_ID } from '../../domain/catalog';
import { clampNumber } from '../../domain/numbers';
import { useChimePreview } from '../../hooks/useChimePreview';
import { useTheme } from '../../hooks/useTheme';

const PERCENT_CHANGE_BY_ACTION = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(PERCENT_CHANGE_BY_ACTION).map((name) => ({ name }));

export default function VolumeRow({ volume, onChange }) {
  const { colors, row, splitRow } = useTheme();
  const previewChime = useChimePreview();
  const volumePercent = Math.round(volume * 100);

  function playSample(percent) {
    previewChime(DEFAULT_CHIME_PACK_ID, percent / 100);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const percent = clampNumber(volumePercent + PERCENT_CHANGE_BY_ACTION[actionName], 0, 100);
    onChange(percent / 100);
    playSample(percent);
  }

  // VoiceOver cannot adjust the library's slider, so the row is the accessible control.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Chime volume"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={volumePercent}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[row, splitRow]}
    >
      <AppText>Chime volume</AppText>
      <View aria-hidden style={styles.sliderContainer}>
        <Slider
          testID="volume-slider"
          value={volumePercent}
          maximumValue={100}
          step={5}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.link}
          onValueChange={(percent) => onChange(percent / 100)}
          onSlidingComplete={playSample}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliderContainer: { flexBasis: 120, flexGrow: 1, marginLeft: 10 },
  slider: { height: 44 },
});
