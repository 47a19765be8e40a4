import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BottomSheet,
  CardHeader,
  IconButton,
  LinkRow,
  RadioOption,
  RowGroup,
  VolumeIcon,
} from '../../components/ui';
import { canSelectChimePack, getEffectiveChimePackId } from '../../domain/access';
import { CHIME_PACK_IDS, CHIME_PACK_NAMES } from '../../domain/catalog';
import { DEFAULT_SETTINGS } from '../../domain/defaults';
import { useIsPro, useSettingsStore } from '../../hooks/useAppContext';
import { useChimePreview } from '../../hooks/useChimePreview';
import { useProGate } from '../../hooks/useProGate';

const DESCRIPTIONS = {
  droplet: 'Soft and round',
  marimba: 'Warm and woody',
  glass: 'Clear and airy',
};

/** The "Chime pack" row and its sheet. Locked packs can be previewed too. */
export default function ChimePackRow({ chimePackId, onSelect }) {
  const isPro = useIsPro();
  const runGatedAction = useProGate();
  const previewChime = useChimePreview();
  const chimeVolume = useSettingsStore((state) => state.settings.chimeVolume);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedId = getEffectiveChimePackId(isPro, chimePackId);
  const previewVolume = chimeVolume > 0 ? chimeVolume : DEFAULT_SETTINGS.chimeVolume;

  function renderOption(id) {
    const name = CHIME_PACK_NAMES[id];
    const isAllowed = canSelectChimePack(isPro, id);
    return (
      <View key={id} style={styles.optionRow}>
        <RadioOption
          label={[name, !isAllowed && 'Pro', DESCRIPTIONS[id]].filter(Boolean).join(', ')}
          isSelected={id === selectedId}
          onPress={() => runGatedAction(isAllowed, () => onSelect(id))}
          style={styles.option}
        >
          <View style={styles.option}>
            <CardHeader title={name}>{!isAllowed && <Badge label="Pro" />}</CardHeader>
            <AppText variant="secondary" color="textSecondary">
              {DESCRIPTIONS[id]}
            </AppText>
          </View>
        </RadioOption>
        <IconButton
          label={`Preview ${name}`}
          icon={VolumeIcon}
          variant="soft"
          size={48}
          onPress={() => previewChime(id, previewVolume)}
        />
      </View>
    );
  }

  return (
    <View>
      <RowGroup>
        <LinkRow
          label="Chime pack"
          value={CHIME_PACK_NAMES[selectedId]}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <BottomSheet title="Chime pack" onClose={() => setIsSheetOpen(false)}>
          {CHIME_PACK_IDS.map(renderOption)}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  optionRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  option: { flex: 1 },
});
