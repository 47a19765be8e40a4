import { importSource } from './bundleSource.mjs';

const { LIGHT_MATERIALS, DARK_MATERIALS } = await importSource(
  new URL('../../src/theme/materials.js', import.meta.url),
);

/** The app's material colors, as `PALETTES[colorScheme][materialId]`. */
export const PALETTES = { light: LIGHT_MATERIALS, dark: DARK_MATERIALS };
export const MATERIAL_IDS = Object.keys(LIGHT_MATERIALS);
