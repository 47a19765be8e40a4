import { getControl, getVisibleText, openApp, openTab, pressButtons } from './support/app.mjs';
import { expect, test } from './support/test.mjs';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Edit Morning');
  await getControl(page, 'Honey', 'radio').click();
  await pressButtons(page, 'Start 14-day free trial');
});

test('check 9: buying Pro from a locked material applies it and removes the badges', async ({
  page,
}) => {
  await expect(getControl(page, 'Honey', 'radio')).toBeChecked();
  await expect(getVisibleText(page, /^Pro$/)).toHaveCount(0);
});

test('a purchase survives a reload', async ({ page }) => {
  await getVisibleText(page, 'Tidestep Pro is on.').waitFor();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(getVisibleText(page, 'Yearly plan is active')).toBeVisible();
});
