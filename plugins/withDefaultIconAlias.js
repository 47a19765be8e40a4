const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DEFAULT_ALIAS_NAME = '.MainActivityWater';

function addDefaultAlias(application) {
  const alternateAliases = application['activity-alias'].filter(
    ({ $ }) => $['android:name'] !== DEFAULT_ALIAS_NAME,
  );
  const [templateAlias] = alternateAliases;
  const attributes = {
    ...templateAlias.$,
    'android:name': DEFAULT_ALIAS_NAME,
    'android:enabled': 'true',
    'android:icon': application.$['android:icon'],
  };
  application['activity-alias'] = [{ ...templateAlias, $: attributes }, ...alternateAliases];
}

function isLauncherFilter({ category = [] }) {
  return category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');
}

/**
 * Changing the icon disables the previous launcher component. This moves the default icon to an
 * alias, so that MainActivity, which receives links and is the target of every alias, stays enabled.
 * Mods run in reverse order, so it must precede expo-alternate-app-icons in app.json.
 */
module.exports = function withDefaultIconAlias(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    addDefaultAlias(getMainApplicationOrThrow(modConfig.modResults));

    const activity = getMainActivityOrThrow(modConfig.modResults);
    activity['intent-filter'] = activity['intent-filter'].filter(
      (intentFilter) => !isLauncherFilter(intentFilter),
    );
    return modConfig;
  });
};
