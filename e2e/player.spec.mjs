import { getVisibleText, openApp, pressButtons } from './support/app.mjs';
import { expect, test } from './support/test.mjs';

/** Near full and empty, the level overshoots by the wave height to hide the surface. */
const MAX_FILL_ERROR = 0.04;

/** Runs in the page. Returns the drawn level minus the one that the stored session gives. */
function measureFillError() {
  const session = JSON.parse(localStorage.getItem('fresh:activeSession'));
  const { plannedSec, extraSec } = session.steps[session.currentStepIndex];
  const remainingSec =
    session.pausedRemainingSec ?? (Date.parse(session.stepEndsAt) - Date.now()) / 1000;
  const root = document.querySelector('[data-testid=liquid]').getBoundingClientRect();
  const level = document.querySelector('[data-testid=liquid-level]').getBoundingClientRect();
  return Math.abs(
    1 - (level.top - root.top) / root.height - remainingSec / (plannedSec + extraSec),
  );
}

async function expectTrueLevel(page) {
  await expect
    .poll(() => page.evaluate(measureFillError), { timeout: 4000 })
    .toBeLessThan(MAX_FILL_ERROR);
}

function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
  );
}

async function getLevelTop(page) {
  return (await page.getByTestId('liquid-level').boundingBox()).y;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Start Morning');
});

test('Morning runs through its four steps to the Finish card', async ({ page }) => {
  const steps = { 'Water and meds': '02:00', Wash: '05:00', Dress: '05:00', Breakfast: '15:00' };

  for (const [name, duration] of Object.entries(steps)) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.clock.fastForward(duration);
  }

  await expect(getVisibleText(page, 'That counts.')).toBeVisible();
});

test('the level drains while JavaScript timers are stopped', async ({ page }) => {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  const initialTop = await getLevelTop(page);

  await expect.poll(() => getLevelTop(page)).toBeGreaterThan(initialTop + 70);
});

test('the level matches the formula on two equal steps in a row', async ({ page }) => {
  await page.clock.fastForward('02:00');

  for (const stepName of ['Wash', 'Dress']) {
    await expect(page.getByRole('heading', { name: stepName })).toBeVisible();
    await expectTrueLevel(page);
    await page.clock.fastForward('04:00');
    await expectTrueLevel(page);
    await page.clock.fastForward('01:00');
  }
});

for (const buttonName of ['Add 2 minutes', 'Pause', 'Skip']) {
  test(`the level matches the formula after ${buttonName}`, async ({ page }) => {
    await page.clock.fastForward('01:00');

    await pressButtons(page, buttonName);

    await expectTrueLevel(page);
  });
}

test('a reload 8 minutes later reopens Dress at the true level', async ({ page }) => {
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 8 * 60000));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Dress' })).toBeVisible();
  await expectTrueLevel(page);
});

test('the level matches the formula under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await page.clock.fastForward('08:00');

  await expectTrueLevel(page);
});

test('nothing animates while paused', async ({ page }) => {
  expect(await countRunningAnimations(page)).toBeGreaterThan(0);

  await pressButtons(page, 'Pause');

  await expect.poll(() => countRunningAnimations(page)).toBe(0);
});

test('the digits keep their position and width', async ({ page }) => {
  const measureDigits = () =>
    page.getByRole('timer').evaluate((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      const { x, y, width } = range.getBoundingClientRect();
      return { x, y, width };
    });
  const initialBounds = await measureDigits();

  await page.clock.fastForward('00:48');

  await expect(page.getByRole('timer')).toHaveText(/^01:[01]/);
  expect(await measureDigits()).toEqual(initialBounds);
});
