import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { DEFAULT_APP_ICON_ID, MATERIAL_IDS, PALETTES } from './appSource.mjs';
import {
  CANVAS_SIZE,
  drawRoundedSquareIcon,
  drawRoundIcon,
  drawSilhouette,
  drawSquareIcon,
  drawWaves,
} from './iconArtwork.mjs';

// A launcher shows 72 dp of an adaptive icon's 108 dp. The safe zone is a circle of 66 dp.
const ADAPTIVE_SCALE = 72 / 108;
const MONOCHROME_SCALE = 54 / 108;
// A status bar icon is 22 dp on a canvas of 24 dp.
const NOTIFICATION_SCALE = 22 / 24;

const PREVIEW_SIZE = 192;
const NOTIFICATION_SIZE = 96;
const LOGO_SIZE = 256;

function renderSvg(content, size = CANVAS_SIZE) {
  const viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(size).png({ compressionLevel: 9, adaptiveFiltering: true });
}

export async function generateIcons(outputDirectory, logoPath) {
  const writeIcon = (name, image) => image.toFile(path.join(outputDirectory, `${name}.png`));
  const backgroundColors = {};

  for (const materialId of MATERIAL_IDS) {
    const icon = drawSquareIcon(materialId);
    const foreground = drawWaves(materialId, ADAPTIVE_SCALE);
    await writeIcon(`icon-${materialId}`, renderSvg(icon).removeAlpha());
    await writeIcon(`preview-${materialId}`, renderSvg(icon, PREVIEW_SIZE).png({ palette: true }));
    await writeIcon(`adaptive-foreground-${materialId}`, renderSvg(foreground));
    backgroundColors[materialId] = PALETTES.dark[materialId].background;
  }
  for (const colorScheme of Object.keys(PALETTES)) {
    await writeIcon(
      `splash-${colorScheme}`,
      renderSvg(drawRoundIcon(DEFAULT_APP_ICON_ID, colorScheme)),
    );
  }
  await writeIcon('adaptive-monochrome', renderSvg(drawSilhouette(MONOCHROME_SCALE)));
  await writeIcon('notification', renderSvg(drawSilhouette(NOTIFICATION_SCALE), NOTIFICATION_SIZE));
  await renderSvg(drawRoundedSquareIcon(DEFAULT_APP_ICON_ID), LOGO_SIZE).toFile(logoPath);
  await writeFile(
    path.join(outputDirectory, 'backgroundColors.json'),
    `${JSON.stringify(backgroundColors, null, 2)}\n`,
  );
}
