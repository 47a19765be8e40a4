import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

/** The names that app.json gives the alternate icons. null is the default icon. */
const NATIVE_ICON_NAMES = { water: null, honey: 'Honey', sand: 'Sand', mercury: 'Mercury' };

async function setIcon(appIconId) {
  const iconName = NATIVE_ICON_NAMES[appIconId];
  // iOS shows an alert for each call, so an unchanged icon is not set again.
  if ((getAppIconName() ?? null) !== iconName) await setAlternateAppIcon(iconName);
}

export const appIconService = {
  // Android changes the icon by disabling the running activity, which closes it. iOS accepts the
  // change only in the foreground.
  changesInBackground: Platform.OS === 'android',
  setIcon,
};
