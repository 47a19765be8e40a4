import { readFile } from 'node:fs/promises';

import { buildNamePattern } from '../../test/support/namePattern.mjs';

/** Monday 11 January 2027, 7:33 AM in BROWSER_OPTIONS' time zone. */
const START_TIME = new Date('2027-01-11T07:33:00-05:00');

export const BROWSER_OPTIONS = { locale: 'en-US', timezoneId: 'America/New_York' };

/** Opens a dev scenario with a clock that runs from START_TIME and can be moved. */
export async function openApp(page, scenarioName = 'fresh') {
  await page.clock.install({ time: START_TIME });
  await page.goto(`/?scenario=${scenarioName}`);
  await page.getByRole('heading').first().waitFor();
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name: buildNamePattern(name) }).last();
}

/** Clicks the buttons with these names, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getControl(page, name).click();
}

export async function openTab(page, name) {
  await getControl(page, name, 'tab').click();
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function importBackup(page, text) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, 'Import backup');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooserPromise).setFiles(file);
}

/** Returns the text of the exported file. */
export async function exportBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, 'Export backup');
  return readFile(await (await downloadPromise).path(), 'utf8');
}
