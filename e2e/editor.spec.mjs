import { getControl, openApp, pressButtons } from './support/app.mjs';
import { expect, test } from './support/test.mjs';

const MOVE_EVENT_COUNT = 15;
/** The sortable list measures its rows before it accepts a drag. */
const LAYOUT_DELAY_MS = 1500;
const TOUCH_REST_MS = 200;

function listStepNames(page) {
  return page
    .getByRole('textbox', { name: /^Step \d+ name$/ })
    .evaluateAll((inputs) => inputs.map((input) => input.value));
}

/** Touches the center of `locator` and moves by the offset. Returns a function that lifts the finger. */
async function startTouchDrag(page, locator, { offsetX = 0, offsetY = 0 }) {
  await locator.waitFor();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const { x, y, width, height } = await locator.boundingBox();
  const devToolsSession = await page.context().newCDPSession(page);

  for (let index = 0; index <= MOVE_EVENT_COUNT; index += 1) {
    const progress = index / MOVE_EVENT_COUNT;
    await devToolsSession.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + offsetX * progress, y: y + height / 2 + offsetY * progress },
      ],
    });
    if (index === 0) await page.waitForTimeout(TOUCH_REST_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  return () =>
    devToolsSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragByTouch(page, locator, offset) {
  const endTouch = await startTouchDrag(page, locator, offset);
  await endTouch();
}

test.use({ hasTouch: true });

test.describe('in Morning', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await pressButtons(page, 'Edit Morning');
  });

  test('dragging a handle reorders the steps', async ({ page }) => {
    await dragByTouch(page, getControl(page, 'Reorder Wash'), { offsetY: 120 });

    await expect
      .poll(() => listStepNames(page))
      .toEqual(['Water and meds', 'Dress', 'Breakfast', 'Wash']);
  });

  test('Undo restores a step that was swiped away', async ({ page }) => {
    await dragByTouch(page, getControl(page, 'Step 2 name', 'textbox'), { offsetX: -150 });
    await expect.poll(() => listStepNames(page)).toEqual(['Water and meds', 'Dress', 'Breakfast']);

    await pressButtons(page, 'Undo');

    await expect
      .poll(() => listStepNames(page))
      .toEqual(['Water and meds', 'Wash', 'Dress', 'Breakfast']);
  });

  test('"Add step" focuses the new name', async ({ page }) => {
    await pressButtons(page, 'Add step');

    await expect(getControl(page, 'Step 5 name', 'textbox')).toBeFocused();
  });

  test('Enter ends the edit and adds no line break', async ({ page }) => {
    const nameInput = getControl(page, 'Step 2 name', 'textbox');
    await nameInput.fill('Shower');

    await nameInput.press('Enter');

    await expect(nameInput).not.toBeFocused();
    await expect(nameInput).toHaveValue('Shower');
  });
});

test('a long list scrolls while a step is held at its edge', async ({ page }) => {
  await openApp(page, 'limits');
  await pressButtons(page, 'Edit Circuit');

  await startTouchDrag(page, getControl(page, 'Reorder Exercise 1'), { offsetY: 620 });

  await expect(getControl(page, 'Reorder Exercise 2')).not.toBeInViewport();
});

test('dragging a handle reorders the routines', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Reorder routines');

  await dragByTouch(page, getControl(page, 'Reorder Morning'), { offsetY: 90 });
  await pressButtons(page, 'Done');

  await expect(page.getByRole('button', { name: /^Start / }).nth(1)).toContainText('Morning');
});

test('a long press opens Editor', async ({ page }) => {
  await openApp(page);

  await getControl(page, 'Start Morning').hover();
  await page.mouse.down();

  await expect(getControl(page, 'Routine name', 'textbox')).toHaveValue('Morning');
});
