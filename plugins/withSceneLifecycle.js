const { withAppDelegate, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SCENE_CONFIGURATION = {
  UISceneConfigurationName: 'Main',
  UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
};

// The conditional compilation block that creates the window and starts React Native.
const STARTUP_BLOCK_PATTERN = /#if [^#]+startReactNative[^#]+#endif\n+/;

function withSceneManifest(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication: [SCENE_CONFIGURATION] },
    };
    return modConfig;
  });
}

function withFactoryProvider(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents
      .replace(': ExpoAppDelegate {', ': ExpoAppDelegate, ExpoReactNativeFactoryProvider {')
      .replace(STARTUP_BLOCK_PATTERN, '');
    return modConfig;
  });
}

/**
 * An app built with Xcode 27 crashes at launch on iOS 27 unless it uses the scene life cycle. This
 * moves the startup to Expo's scene delegate. The template of Expo SDK 58 does so itself.
 */
module.exports = function withSceneLifecycle(config) {
  return withPlugins(config, [withSceneManifest, withFactoryProvider]);
};
