// The colors and geometry that the generators share with the app.
import { bundleSource } from './bundleSource.mjs';

/** Node cannot import a module of the app directly, because the package is CommonJS. */
async function importSource(sourcePath) {
  const code = await bundleSource(new URL(`../../src/${sourcePath}`, import.meta.url), 'esm');
  return import(`data:text/javascript,${encodeURIComponent(code)}`);
}

const { LIGHT_MATERIALS, DARK_MATERIALS } = await importSource('theme/materials.js');

/** The material colors, as `PALETTES[colorScheme][materialId]`. */
export const PALETTES = { light: LIGHT_MATERIALS, dark: DARK_MATERIALS };

export const { DEFAULT_APP_ICON_ID, MATERIAL_IDS } = await importSource('domain/catalog.js');
export const { clampNumber } = await importSource('domain/numbers.js');
export const { hashNumber } = await importSource('components/liquid/scene/hashNumber.js');
export const geometry = await importSource('components/liquid/scene/geometry.js');
export const surfaces = await importSource('components/liquid/materials/surfaces.js');
