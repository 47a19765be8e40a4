const { MATERIAL_IDS } = require('../../src/domain/catalog.js');
const { DARK_COLORS, LIGHT_COLORS } = require('../../src/theme/colors.js');
const { DARK_MATERIALS, LIGHT_MATERIALS } = require('../../src/theme/materials.js');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// Theme.swift reads these assets by name.
const colors = {
  $accent: { light: LIGHT_COLORS.link, dark: DARK_COLORS.link },
  $widgetBackground: { light: LIGHT_COLORS.card, dark: DARK_COLORS.card },
  widgetText: { light: LIGHT_COLORS.text, dark: DARK_COLORS.text },
  widgetSecondaryText: { light: LIGHT_COLORS.textSecondary, dark: DARK_COLORS.textSecondary },
  activitySecondaryText: DARK_COLORS.textSecondary,
};
const images = {};

for (const materialId of MATERIAL_IDS) {
  const light = LIGHT_MATERIALS[materialId];
  const dark = DARK_MATERIALS[materialId];
  colors[`${materialId}Background`] = { light: light.background, dark: dark.background };
  colors[`${materialId}Text`] = { light: light.text, dark: dark.text };
  colors[`${materialId}Glyph`] = light.text;
  colors[`${materialId}ActivityBackground`] = dark.background;
  colors[`${materialId}ActivityTint`] = light.gradient[0];
  images[`${materialId}LightTile`] = { '3x': `../../src/assets/tiles/${materialId}-light.png` };
  images[`${materialId}DarkTile`] = { '3x': `../../src/assets/tiles/${materialId}-dark.png` };
}

module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'TidestepWidgets',
  displayName: name,
  bundleIdentifier: '.widgets',
  // AppIntentConfiguration requires iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: ios.entitlements[APP_GROUPS_KEY] },
  colors,
  images,
});
