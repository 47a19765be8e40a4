import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from './e2e/support/app.mjs';
import { findChromium } from './scripts/findChromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    screenshot: 'only-on-failure',
    ...BROWSER_OPTIONS,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
});
