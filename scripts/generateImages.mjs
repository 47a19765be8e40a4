// Generates the liquid textures, the material tiles, the app icons and the README logo.
import { fileURLToPath } from 'node:url';

import { generateIcons } from './images/icons.mjs';
import { generateTiles } from './images/tiles.mjs';

function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

await generateTiles(resolveProjectPath('src/assets/tiles'));
await generateIcons(
  resolveProjectPath('src/assets/icons'),
  resolveProjectPath('docs/images/logo.png'),
);
