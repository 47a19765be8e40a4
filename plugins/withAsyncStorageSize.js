const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds three to five years of History at four sessions a day.
const DATABASE_SIZE_MB = 64;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
