import { createRequire } from 'node:module';

// Unlike `import`, `require` loads an ES module from a package without "type" with no warning.
const { APP_ICON_IDS, CHIME_PACK_IDS, CUES, DEFAULT_APP_ICON_ID, MATERIAL_IDS, MATERIAL_NAMES } =
  createRequire(import.meta.url)('../../src/domain/catalog.js');

export const DEFAULT_ICON_NAME = MATERIAL_NAMES[DEFAULT_APP_ICON_ID];

export const ALTERNATE_ICON_NAMES = APP_ICON_IDS.filter((id) => id !== DEFAULT_APP_ICON_ID).map(
  (id) => MATERIAL_NAMES[id],
);

export const SOUND_FILE_NAMES = CHIME_PACK_IDS.flatMap((chimePackId) =>
  CUES.map((cue) => `${chimePackId}_${cue}.wav`),
);

/** Every string literal in Theme.swift names an asset, or one asset per material. */
export function listWidgetAssetNames(themeSource) {
  return [...themeSource.matchAll(/"(.+)"/g)].flatMap(([, literal]) =>
    MATERIAL_IDS.map((materialId) => literal.replace('\\(materialId)', materialId)),
  );
}
