const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/**
 * react-native-android-widget exports its pictures, which show routine names, to every app. This
 * closes its provider, and modules/widget-image-access grants access to launchers.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const attributes = {
      'android:name': PROVIDER_NAME,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    };
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== PROVIDER_NAME),
      { $: attributes },
    ];
    return modConfig;
  });
};
