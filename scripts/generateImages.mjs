// Generates the liquid textures, the material tiles, the app icons and the README logo.
import { fileURLToPath } from 'node:url';

import { generateIcons } from './images/icons.mjs';
import { generateTextures } from './images/textures/index.mjs';
import { generateTiles } from './images/tiles.mjs';

function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

// The tiles are captures of LiquidFill, which needs the textures.
await generateTextures(resolveProjectPath('src/assets/textures'));
await generateTiles(resolveProjectPath('src/assets/tiles'));
await generateIcons(
  resolveProjectPath('src/assets/icons'),
  resolveProjectPath('docs/images/logo.png'),
);
