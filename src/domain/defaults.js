import { DEFAULT_APP_ICON_ID, DEFAULT_MATERIAL_ID } from './catalog';

export const DEFAULT_SETTINGS = {
  hapticsOn: true,
  chimeVolume: 0.7,
  defaultMaterial: DEFAULT_MATERIAL_ID,
  appIcon: DEFAULT_APP_ICON_ID,
  templatesSeeded: false,
  stepEndWarningOn: false,
  permissionNoteShown: false,
};

export const DEFAULT_ENTITLEMENT = { isPro: false, plan: 'none', expiresAt: null, checkedAt: null };
