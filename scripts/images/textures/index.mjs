import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '../appSource.mjs';
import { HONEY_TEXTURES } from './honey.mjs';
import { MERCURY_TEXTURES } from './mercury.mjs';
import { SAND_TEXTURES } from './sand.mjs';
import { WATER_TEXTURES } from './water.mjs';

const TEXTURES_BY_MATERIAL = {
  water: WATER_TEXTURES,
  honey: HONEY_TEXTURES,
  sand: SAND_TEXTURES,
  mercury: MERCURY_TEXTURES,
};

const CHANNEL_COUNT = 4;

function parseColors(value) {
  if (Array.isArray(value)) return value.map(parseColors);
  return [...Buffer.from(value.slice(1), 'hex')];
}

function parsePalette(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([key, value]) => [key, parseColors(value)]),
  );
}

/** Calls `texture.shadePixel(x, y, palette)` at `pixelsPerUnit` over `texture.area`. */
async function writeTexture(texture, palette, outputPath) {
  const { area, pixelsPerUnit, shadePixel, isLossless = false } = texture;
  const width = Math.round(area.width * pixelsPerUnit);
  const height = Math.round((area.bottom - area.top) * pixelsPerUnit);
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const x = (column + 0.5) / pixelsPerUnit;
      const y = area.top + (row + 0.5) / pixelsPerUnit;
      const [red, green, blue, alpha = 1] = shadePixel(x, y, palette);
      pixels.set([red, green, blue, 255 * alpha], (row * width + column) * CHANNEL_COUNT);
    }
  }
  await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .webp({ quality: 92, smartSubsample: true, lossless: isLossless })
    .toFile(outputPath);
}

export async function generateTextures(outputDirectory) {
  for (const [materialId, textures] of Object.entries(TEXTURES_BY_MATERIAL)) {
    for (const [name, texture] of Object.entries(textures)) {
      const basePath = path.join(outputDirectory, `${materialId}-${name}`);
      if (!texture.isThemed) {
        await writeTexture(texture, null, `${basePath}.webp`);
        continue;
      }
      for (const [colorScheme, palettes] of Object.entries(PALETTES)) {
        const palette = parsePalette(palettes[materialId]);
        await writeTexture(texture, palette, `${basePath}-${colorScheme}.webp`);
      }
    }
  }
}
