import { LinkRow, RowGroup, Section, SwitchRow } from '../../components/ui';
import { usePermissionStore, useSettingsStore } from '../../hooks/useAppContext';
import VolumeRow from './VolumeRow';

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Off', undetermined: 'Turn on' };

export default function SoundSection() {
  const { settings, updateSettings } = useSettingsStore();
  const { permission, managePermission } = usePermissionStore();

  return (
    <Section title="Sound and touch">
      <RowGroup>
        <SwitchRow
          label="Haptics"
          value={settings.hapticsOn}
          onValueChange={(hapticsOn) => updateSettings({ hapticsOn })}
        />
        <VolumeRow
          volume={settings.chimeVolume}
          onChange={(chimeVolume) => updateSettings({ chimeVolume })}
        />
        <SwitchRow
          label="One-minute heads-up"
          value={settings.stepEndWarningOn}
          onValueChange={(stepEndWarningOn) => updateSettings({ stepEndWarningOn })}
        />
        <LinkRow
          label="Notifications"
          value={PERMISSION_LABELS[permission]}
          onPress={managePermission}
        />
      </RowGroup>
    </Section>
  );
}
