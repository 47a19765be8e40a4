import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui';
import { DEFAULT_CHIME_PACK_ID } from '../../domain/catalog';
import { useChimePreview } from '../../hooks/useChimePreview';
import { useTheme } from '../../hooks/useTheme';

export default function VolumeRow({ volume, onChange }) {
  const { colors, row, splitRow } = useTheme();
  const previewChime = useChimePreview();
  const volumePercent = Math.round(volume * 100);

  return (
    <View style={[row, splitRow]}>
      <AppText aria-hidden>Chime volume</AppText>
      <Slider
        accessibilityLabel="Chime volume"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={volumePercent}
        value={volumePercent}
        maximumValue={100}
        step={5}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.link}
        onValueChange={(percent) => onChange(percent / 100)}
        onSlidingComplete={(percent) => previewChime(DEFAULT_CHIME_PACK_ID, percent / 100)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 44, flexBasis: 120, flexGrow: 1, marginLeft: 10 },
});
