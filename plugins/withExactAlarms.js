const { withAndroidManifest } = require('expo/config-plugins');

// Android 13 and later grant USE_EXACT_ALARM at installation. Android 12 has only the other one.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];
const PERMISSION_NAMES = PERMISSIONS.map((attributes) => attributes['android:name']);

/** Without an exact alarm permission, Android can deliver a step alert an hour after its time. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        ({ $ }) => !PERMISSION_NAMES.includes($['android:name']),
      ),
      ...PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
};
