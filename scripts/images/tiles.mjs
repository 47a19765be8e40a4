import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { findChromium } from '../findChromium.mjs';
import { bundleSource } from './bundleSource.mjs';
import { MATERIAL_IDS, PALETTES } from './appSource.mjs';

const PIXEL_RATIO = 1.5;

// Each picture is a crop of a taller scene, in points. A tile's upper third holds a widget's title.
const TILE_CROP = { width: 240, height: 240, sceneHeight: 560, surfaceY: 90 };
const EMPTY_STATE_CROP = { width: 240, height: 320, sceneHeight: 480, surfaceY: 220 };

async function captureLiquid(page, materialId, crop, outputPath) {
  await page.setViewportSize({ width: crop.width, height: crop.height });
  await page.evaluate((options) => window.renderLiquid(options), { materialId, ...crop });
  await page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
  await sharp(await page.screenshot())
    .png({ palette: true, quality: 90, dither: 0.6, effort: 10, compressionLevel: 9 })
    .toFile(outputPath);
}

export async function generateTiles(outputDirectory) {
  const pageScript = await bundleSource(new URL('./liquidPage.js', import.meta.url), 'iife');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const colorScheme of Object.keys(PALETTES)) {
      const getOutputPath = (name) => path.join(outputDirectory, `${name}-${colorScheme}.png`);
      const page = await browser.newPage({ colorScheme, deviceScaleFactor: PIXEL_RATIO });
      await page.setContent('<div id="root"></div>');
      await page.addScriptTag({ content: pageScript });

      for (const materialId of MATERIAL_IDS) {
        await captureLiquid(page, materialId, TILE_CROP, getOutputPath(materialId));
      }
      await captureLiquid(page, 'water', EMPTY_STATE_CROP, getOutputPath('empty-state'));
    }
  } finally {
    await browser.close();
  }
}
