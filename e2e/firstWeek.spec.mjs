import {
  exportBackup,
  getControl,
  getVisibleText,
  importBackup,
  openApp,
  openTab,
  pressButtons,
} from './support/app.mjs';
import { expect, test } from './support/test.mjs';

const STEP_NAMES = ['Stretch', 'Coffee', 'Plan the day', 'Inbox', 'Desk', 'Begin'];

async function createRoutineWithReminder(page) {
  await pressButtons(page, 'New routine');
  await page.keyboard.type('Work start');
  await getControl(page, 'Step 1 name', 'textbox').click();
  for (const [index, stepName] of STEP_NAMES.entries()) {
    if (index > 0) await pressButtons(page, 'Add step');
    await expect(getControl(page, `Step ${index + 1} name`, 'textbox')).toBeFocused();
    await page.keyboard.type(stepName);
  }
  await getControl(page, 'Remind me', 'switch').click();
  await pressButtons(page, 'Back');
  await page.waitForFunction(() => window.devServices.notifier.listRequests().length === 1);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function openAppFromReminder(page) {
  const [reminder] = await page.evaluate(() => window.devServices.notifier.fireDueRequests());
  await setVisibility(page, 'visible');
  await page.evaluate((request) => window.devServices.notifier.tapNotification(request), reminder);
}

test('a first week of use works without a console warning or error', async ({ browser, page }) => {
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await openApp(page);

  await test.step('a wrong tap leaves no trace', async () => {
    await pressButtons(page, 'Start Wind-down', 'End');
    await openTab(page, 'History');
    await expect(getVisibleText(page, 'Sessions you start will appear here.')).toBeVisible();
  });

  await test.step('a forgotten pause counts its running time', async () => {
    await pressButtons(page, 'Pick a routine', 'Start Morning');
    await page.clock.fastForward('03:00');
    await pressButtons(page, 'Pause');
    await page.clock.fastForward('09:00:00');
    await openTab(page, 'History');
    await expect(getVisibleText(page, '3 min · 1 done')).toBeVisible();
  });

  await test.step('a reminder starts a new routine the next morning', async () => {
    await openTab(page, 'Routines');
    await createRoutineWithReminder(page);
    await setVisibility(page, 'hidden');
    await page.clock.fastForward('15:00:00');
    await openAppFromReminder(page);
    await expect(page.getByRole('heading', { name: 'Stretch', exact: true })).toBeVisible();
    await page.clock.fastForward('31:00');
    await pressButtons(page, 'Back to routines');
  });

  await test.step('a purchase at the routine limit opens the new routine', async () => {
    await pressButtons(page, 'New routine', 'Start 14-day free trial');
    await getControl(page, 'Routine name', 'textbox').fill('Lunch');
    await getControl(page, 'Sand', 'radio').click();
    await pressButtons(page, 'Back');
  });

  await test.step('the routine still plays after Pro expires', async () => {
    await page.clock.fastForward(5 * 24 * 3600000);
    await page.evaluate(() => window.devServices.billing.expireEntitlement());
    await pressButtons(page, 'Start Lunch', 'I’m done', 'Back to routines');
  });

  await test.step('a backup moves everything to a new phone', async () => {
    const newPhonePage = await browser.newPage();
    await openApp(newPhonePage);
    for (const phonePage of [page, newPhonePage]) {
      await openTab(phonePage, 'Settings');
      await pressButtons(phonePage, 'Backup');
    }
    await importBackup(newPhonePage, await exportBackup(page));
    await expect(getVisibleText(newPhonePage, 'Added 6 routines and 3 sessions.')).toBeVisible();
    await newPhonePage.close();
  });

  expect(consoleMessages).toEqual([]);
});
