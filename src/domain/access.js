import { DEFAULT_APP_ICON_ID, DEFAULT_CHIME_PACK_ID, DEFAULT_MATERIAL_ID } from './catalog';

export const FREE_ROUTINE_LIMIT = 5;

export function canCreateRoutine(isPro, routineCount) {
  return isPro || routineCount < FREE_ROUTINE_LIMIT;
}

export function canSelectMaterial(isPro, materialId) {
  return isPro || materialId === DEFAULT_MATERIAL_ID;
}

export function canSelectChimePack(isPro, chimePackId) {
  return isPro || chimePackId === DEFAULT_CHIME_PACK_ID;
}

export function canSelectAppIcon(isPro, appIconId) {
  return isPro || appIconId === DEFAULT_APP_ICON_ID;
}

export function canViewInsights(isPro) {
  return isPro;
}

// An expired entitlement changes no stored choice. These return the value that applies instead.

export function getEffectiveDefaultMaterialId(isPro, materialId) {
  return canSelectMaterial(isPro, materialId) ? materialId : DEFAULT_MATERIAL_ID;
}

export function getEffectiveChimePackId(isPro, chimePackId) {
  return canSelectChimePack(isPro, chimePackId) ? chimePackId : DEFAULT_CHIME_PACK_ID;
}

export function getEffectiveAppIconId(isPro, appIconId) {
  return canSelectAppIcon(isPro, appIconId) ? appIconId : DEFAULT_APP_ICON_ID;
}
