import { requireNativeModule } from 'expo';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { DEFAULT_APP_ICON_ID } from '../domain/catalog';

/** The names in app.json and plugins/withDefaultIconAlias.js. */
const NATIVE_ICON_NAMES = { water: 'Water', honey: 'Honey', sand: 'Sand', mercury: 'Mercury' };

async function setIosIcon(appIconId) {
  const iconName = appIconId === DEFAULT_APP_ICON_ID ? null : NATIVE_ICON_NAMES[appIconId];
  // iOS shows an alert for each call, so an unchanged icon is not set again.
  if ((getAppIconName() ?? null) !== iconName) await setAlternateAppIcon(iconName);
}

// expo-alternate-app-icons assumes that the alias that started the activity is still the enabled
// one, so its second change leaves two launcher entries. This reads the package manager instead.
async function setAndroidIcon(appIconId) {
  const nativeModule = requireNativeModule('LauncherAlias');
  // A purchase sheet, share sheet or file picker also puts the app in the background. It is a second
  // activity in the app's task, and would close with it.
  if ((await nativeModule.getActivityCount()) > 1) return;

  const aliasName = `.MainActivity${NATIVE_ICON_NAMES[appIconId]}`;
  const enabledNames = await nativeModule.listEnabledAliases();
  // Enabling comes first, so that the app has a launcher entry at every moment.
  if (!enabledNames.includes(aliasName)) await nativeModule.setAliasEnabled(aliasName, true);
  for (const enabledName of enabledNames) {
    if (enabledName !== aliasName) await nativeModule.setAliasEnabled(enabledName, false);
  }
}

function setIcon(appIconId) {
  return Platform.OS === 'ios' ? setIosIcon(appIconId) : setAndroidIcon(appIconId);
}

export const appIconService = {
  // Android closes the task of a disabled alias. iOS accepts a change only in the foreground.
  changesInBackground: Platform.OS === 'android',
  setIcon,
};
