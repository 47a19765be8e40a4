import { getControl, getVisibleText, pressButtons } from './support/app.mjs';
import { expect, test } from './support/test.mjs';

// Without the movable clock of openApp, which would replace the events' timestamps.
test.beforeEach(({ page }) => page.goto('/'));

test('a double tap on "+" does not start the new routine', async ({ page }) => {
  const { x, y, width, height } = await getControl(page, 'New routine').boundingBox();
  const devToolsSession = await page.context().newCDPSession(page);
  const firstTapSec = Date.now() / 1000;

  // Explicit timestamps keep the taps 200 ms apart however long Editor takes to open.
  for (const timestamp of [firstTapSec, firstTapSec + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const position = { x: x + width / 2, y: y + height / 2 };
      await devToolsSession.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        ...position,
        button: 'left',
        clickCount: 1,
      });
    }
    await getControl(page, 'Start routine').waitFor({ timeout: 10000 });
  }

  await expect(page.getByRole('timer')).toHaveCount(0);
});

test('two quick taps on Skip skip two steps', async ({ page }) => {
  await pressButtons(page, 'Start Morning', 'Skip', 'Skip');

  await expect(getVisibleText(page, 'Step 3 of 4')).toBeVisible();
});
