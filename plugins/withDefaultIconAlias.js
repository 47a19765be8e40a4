const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The library selects an icon by the simple class name, and "MainActivity" means the default one.
// In a package of their own, the aliases can use that name without clashing with the activity.
const ALIAS_PACKAGE = '.launcher';

function createAlias(iconAlias, attributes) {
  return { ...iconAlias, $: { ...iconAlias.$, ...attributes } };
}

function createAliases(application) {
  const iconAliases = application['activity-alias'].filter(
    ({ $ }) => !$['android:name'].startsWith(ALIAS_PACKAGE),
  );
  return [
    createAlias(iconAliases[0], {
      'android:name': `${ALIAS_PACKAGE}.MainActivity`,
      'android:enabled': 'true',
      'android:icon': application.$['android:icon'],
    }),
    ...iconAliases.map((alias) =>
      createAlias(alias, { 'android:name': ALIAS_PACKAGE + alias.$['android:name'] }),
    ),
  ];
}

/** Keeps only the development client's scheme, which the Expo CLI reads from the activity. */
function removeAliasedFilters(intentFilters, appScheme) {
  return intentFilters
    .map(({ data = [], ...intentFilter }) => ({
      ...intentFilter,
      data: data.filter(({ $ }) => $['android:scheme'] !== appScheme),
    }))
    .filter(({ data }) => data.length > 0);
}

/**
 * expo-alternate-app-icons changes the icon by disabling the component that launched the app. If
 * that is MainActivity, the target of every alias, the app can fail to start. This gives the default
 * icon an alias too. Mods run in reverse order, so it must precede that plugin in app.json.
 */
module.exports = function withDefaultIconAlias(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    application['activity-alias'] = createAliases(application);
    activity['intent-filter'] = removeAliasedFilters(activity['intent-filter'], config.scheme);
    return modConfig;
  });
};
