import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/services';
import BACKUP from '../../fixtures/backup-v1.json';
import { getControl, launchApp, openTab, pressButtons } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime } from '../../support/time';

const BACKUP_TEXT = JSON.stringify(BACKUP);

jest.mock('../../../src/utils/logError');

installFakeClock();

let services;

beforeEach(async () => {
  services = createFakeServices();
  await launchApp(services);
  await openTab('History');
  await openTab('Settings');
  await pressButtons('Backup');
});

async function importText(text, sizeBytes) {
  services.files.selectFile(text, sizeBytes);
  await pressButtons('Import backup');
}

test('export shares one JSON file that is named by its date', async () => {
  await pressButtons('Export backup');

  expect(services.files.sharedFile.fileName).toBe('tidestep-backup-2027-01-11.json');
});

test('export shares no incomplete file when a month cannot be read', async () => {
  await importText(BACKUP_TEXT);
  services.storage.unreadableKeys = ['sessions:2026-12'];

  await pressButtons('Export backup');

  expect(screen.getByText(/^The backup couldn’t be created/)).toBeOnTheScreen();
  expect(services.files.sharedFile).toBeNull();
});

test('import shows progress and then what it added', async () => {
  const file = services.files.selectFile(BACKUP_TEXT);
  file.readText.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, BACKUP_TEXT)));

  await pressButtons('Import backup');
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  await advanceTime(100);

  expect(screen.getByText('Added 3 routines and 2 sessions.')).toBeOnTheScreen();
});

test.each([
  ['the same file', /^Nothing new\./, BACKUP_TEXT],
  ['a newer routine', /^Updated 1 routine\.$/, BACKUP_TEXT.replace('2026-12-20', '2026-12-21')],
  [
    'one more session',
    /^Added 1 session\.$/,
    BACKUP_TEXT.replace(BACKUP.sessions[0].id, BACKUP.steps[0].id),
  ],
])('a second import of %s reads %s', async (_, expectedMessage, text) => {
  await importText(BACKUP_TEXT);

  await importText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('imported sessions appear in a History that was already open', async () => {
  await importText(BACKUP_TEXT);

  await pressButtons('Back');
  await openTab('History');

  expect(getControl('Workday, Dec 28, 2026')).toBeOnTheScreen();
});

test('imported reminders are scheduled only after the user allows notifications', async () => {
  await importText(BACKUP_TEXT);
  await advanceTime(1000);
  expect(services.notifier).toMatchObject({ permissionRequestCount: 0, peakPendingCount: 0 });

  await pressButtons('Allow notifications');

  expect(await services.notifier.listScheduledIds()).toEqual(BACKUP.schedules[0].notificationIds);
});

test.each([
  ['is empty', '', 0],
  ['is cut off', BACKUP_TEXT.slice(0, 900), 900],
  ['isn’t a Tidestep backup', '{}', 2],
  ['is from a newer version', JSON.stringify({ ...BACKUP, schemaVersion: 2 }), 5000],
  ['isn’t valid, at settings.hapticsOn', JSON.stringify({ ...BACKUP, settings: {} }), 5000],
  ['is over 50 MB', BACKUP_TEXT, 60000000],
])('a refusal names the cause "%s"', async (cause, text, sizeBytes) => {
  await importText(text, sizeBytes);

  expect(screen.getByText(new RegExp(`${cause}.* Nothing was changed`))).toBeOnTheScreen();
});

test('a file that cannot be read is reported', async () => {
  services.files.selectFile(BACKUP_TEXT).readText.mockRejectedValue(new Error('EACCES'));

  await pressButtons('Import backup');

  expect(screen.getByText(/^That file couldn’t be read/)).toBeOnTheScreen();
});

test('a picker error is not blamed on the history', async () => {
  jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('EIO'));

  await pressButtons('Import backup');

  expect(screen.getByText(/^That file couldn’t be read/)).toBeOnTheScreen();
});

test('a failing storage read during import is not blamed on the file', async () => {
  await importText(BACKUP_TEXT);
  services.storage.unreadableKeys = ['sessions:2026-12'];

  await importText(BACKUP_TEXT);

  expect(screen.getByText(/^The history on this phone couldn’t be read/)).toBeOnTheScreen();
});

test('cancelling the file picker shows no message', async () => {
  await pressButtons('Import backup');

  expect(screen.queryByText(/Nothing|Added/)).not.toBeOnTheScreen();
  expect(getControl('Import backup')).toBeEnabled();
});
