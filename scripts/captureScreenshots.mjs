// Writes screenshots/<size>-<color scheme>/<state>.png. Arguments are regular expressions that a
// path must match, for example: npm run screenshots -- 390x844 player
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';

import { BROWSER_OPTIONS } from '../e2e/support/app.mjs';
import { emulateFontScale, emulateSafeArea, PHONES } from '../e2e/support/emulation.mjs';
import { openScreenState, SCREEN_STATES } from '../e2e/support/screenStates.mjs';
import { findChromium } from './findChromium.mjs';
import { servePreview } from './servePreview.mjs';

const APPEARANCES = [
  { name: 'light', colorScheme: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'large-text', colorScheme: 'light', fontScale: 2 },
];

function listCaptures(pathPatterns) {
  const captures = PHONES.flatMap((phone) =>
    APPEARANCES.flatMap((appearance) =>
      Object.keys(SCREEN_STATES).map((stateName) => {
        const { width, height } = phone.viewport;
        const path = `screenshots/${width}x${height}-${appearance.name}/${stateName}.png`;
        return { ...phone, ...appearance, stateName, path };
      }),
    ),
  );
  return captures.filter(({ path }) =>
    pathPatterns.every((pattern) => new RegExp(pattern).test(path)),
  );
}

async function captureScreenshot(browser, baseURL, capture) {
  const { viewport, insets, colorScheme, fontScale, stateName, path } = capture;
  const page = await browser.newPage({
    ...BROWSER_OPTIONS,
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  try {
    await emulateSafeArea(page, insets);
    if (fontScale) await emulateFontScale(page, fontScale);
    await openScreenState(page, stateName);
    await page.screenshot({ path });
  } catch (error) {
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.close();
}

const pendingCaptures = listCaptures(process.argv.slice(2));
console.log(`Capturing ${pendingCaptures.length} screenshots`);

const { baseUrl, stopServer } = await servePreview();
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    const browser = await chromium.launch({ executablePath: findChromium() });
    while (pendingCaptures.length > 0) {
      await captureScreenshot(browser, baseUrl, pendingCaptures.shift());
    }
    await browser.close();
  }),
);
stopServer();
