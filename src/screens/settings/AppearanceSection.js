import { useState } from 'react';

import { APP_ICON_PREVIEWS } from '../../assets/icons';
import {
  AppText,
  BottomSheet,
  LinkRow,
  MaterialPicker,
  RowGroup,
  Section,
  TilePicker,
} from '../../components/ui';
import {
  canSelectAppIcon,
  getEffectiveAppIconId,
  getEffectiveDefaultMaterialId,
} from '../../domain/access';
import { MATERIAL_NAMES } from '../../domain/catalog';
import { useIsPro, useServices, useSettingsStore } from '../../hooks/useAppContext';

export default function AppearanceSection() {
  const { changesInBackground } = useServices().appIcon;
  const { settings, updateSettings } = useSettingsStore();
  const isPro = useIsPro();
  const [openSheetName, setOpenSheetName] = useState(null);
  const materialId = getEffectiveDefaultMaterialId(isPro, settings.defaultMaterial);
  const appIconId = getEffectiveAppIconId(isPro, settings.appIcon);

  function closeSheet() {
    setOpenSheetName(null);
  }

  return (
    <Section title="Look">
      <RowGroup>
        <LinkRow
          label="Default material"
          value={MATERIAL_NAMES[materialId]}
          onPress={() => setOpenSheetName('material')}
        />
        <LinkRow
          label="App icon"
          value={MATERIAL_NAMES[appIconId]}
          isLocked={!isPro}
          onPress={() => setOpenSheetName('appIcon')}
        />
      </RowGroup>
      {openSheetName === 'material' && (
        <BottomSheet title="Default material" onClose={closeSheet}>
          <MaterialPicker
            selectedId={materialId}
            onSelect={(defaultMaterial) => updateSettings({ defaultMaterial })}
          />
          <AppText variant="secondary" color="textSecondary" align="center">
            New routines start with this material.
          </AppText>
        </BottomSheet>
      )}
      {openSheetName === 'appIcon' && (
        <BottomSheet title="App icon" onClose={closeSheet}>
          <TilePicker
            label="App icon"
            images={APP_ICON_PREVIEWS}
            aspectRatio={1}
            selectedId={appIconId}
            canSelect={canSelectAppIcon}
            onSelect={(appIcon) => updateSettings({ appIcon })}
          />
          {changesInBackground && (
            <AppText variant="secondary" color="textSecondary" align="center">
              The icon changes when you next leave Tidestep.
            </AppText>
          )}
        </BottomSheet>
      )}
    </Section>
  );
}
