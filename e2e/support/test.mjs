import { test as baseTest, expect } from '@playwright/test';

import { servePreview } from '../../scripts/servePreview.mjs';

/** Playwright's `test`, with the static preview as its base URL. An uncaught error fails a test. */
export const test = baseTest.extend({
  previewServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await servePreview();
      await provideFixture(server);
      server.stopServer();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewServer }, provideFixture) => provideFixture(previewServer.baseUrl),
  page: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
