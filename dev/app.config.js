const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../src/assets/icons/preview-water.png') },
};
