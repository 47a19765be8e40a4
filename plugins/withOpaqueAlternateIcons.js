const fs = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/**
 * expo-alternate-app-icons adds an alpha channel to each iOS icon, and App Store Connect rejects
 * icons that have one. This replaces the generated files with their sources.
 */
module.exports = function withOpaqueAlternateIcons(config) {
  const [, icons] = config.plugins.find((plugin) => plugin[0] === 'expo-alternate-app-icons');

  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot, projectName, projectRoot } = modConfig.modRequest;
      const catalogDirectory = path.join(platformProjectRoot, projectName, 'Images.xcassets');
      for (const { name, ios: sourcePath } of icons) {
        await fs.copyFile(
          path.join(projectRoot, sourcePath),
          path.join(catalogDirectory, `${name}.appiconset`, path.basename(sourcePath)),
        );
      }
      return modConfig;
    },
  ]);
};
