import axe from 'axe-core';

import { openApp, pressButtons } from './support/app.mjs';
import { PHONES } from './support/emulation.mjs';
import { openScreenState, SCREEN_STATES } from './support/screenStates.mjs';
import { expect, test } from './support/test.mjs';

/** Runs in the page. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Runs in the page. */
function listSmallTargets() {
  const minimumSize = 44;
  const roleSelectors = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role=${role}]`,
  );
  return [...document.querySelectorAll(['input', 'textarea', ...roleSelectors].join())]
    .filter(
      (element) =>
        element.checkVisibility() &&
        Math.min(element.offsetWidth, element.offsetHeight) < minimumSize,
    )
    .map((element) => `target-size: ${element.ariaLabel ?? element.textContent}`);
}

test.use({ viewport: PHONES[0].viewport });

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(`${stateName} has no accessibility violation`, async ({ page }) => {
    await openScreenState(page, stateName);
    await page.evaluate(axe.source);

    const violations = await page.evaluate(listSmallTargets);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 300)));
      violations.push(...(await page.evaluate(listAxeViolations)));
    }

    expect(violations).toEqual([]);
  });
}

test('a sheet holds the keyboard focus', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Edit Morning', 'Step 1 duration');
  const focusedSheetElement = page.getByRole('dialog').locator(':focus');

  for (let pressCount = 0; pressCount < 20; pressCount += 1) {
    await expect(focusedSheetElement).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
});
