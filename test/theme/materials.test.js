import { MATERIAL_IDS } from '../../src/domain/catalog';
import { DARK_MATERIALS, LIGHT_MATERIALS } from '../../src/theme/materials';

/** Returns the WCAG relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_MATERIALS],
  ['dark', DARK_MATERIALS],
])('the %s theme', (_, materials) => {
  test.each(MATERIAL_IDS)('text keeps 4.5:1 on every area color of %s', (materialId) => {
    const { text, highlight, outline, ...areaColors } = materials[materialId];

    const lowContrastColors = Object.values(areaColors)
      .flat()
      .filter((color) => getContrastRatio(color, text) < 4.5);

    expect(lowContrastColors).toEqual([]);
  });
});
