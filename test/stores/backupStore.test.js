import {
  createNumberedRoutines,
  createSampleRoutines,
  createStoredValues,
} from '../../dev/scenarios/sampleData';
import { deleteAllData } from '../../src/stores/dataLifecycle';
import { createFakeServices } from '../fakes/services';
import BACKUP from '../fixtures/backup-v1.json';
import { installFakeClock } from '../support/clock';
import { exportBackup, importBackup, readUserData } from '../support/storedData';
import { launchStores } from '../support/stores';
import { advanceTime, flushPromises, RETRY_TIMEOUT_MS } from '../support/time';

jest.mock('../../src/utils/logError');

installFakeClock();

function launchSampleData() {
  const storedValues = createStoredValues(createSampleRoutines(), { sessionCount: 60 });
  return launchStores(createFakeServices({ storedValues, plan: 'lifetime' }));
}

test('export, delete all data and import restore the original data', async () => {
  const app = await launchSampleData();
  app.routineActions.moveRoutine(app.findRoutine('Wind-down').id, 0);
  app.stores.settings.getState().updateSettings({ hapticsOn: false, defaultMaterial: 'sand' });
  const originalData = await readUserData(app);

  const backup = await exportBackup(app);
  await deleteAllData(app.stores, app.services);
  await importBackup(app, backup);
  app.killApp();

  expect(await readUserData(await launchStores(app.services))).toEqual(originalData);
});

test('an export holds no entitlement', async () => {
  const backup = await exportBackup(await launchSampleData());

  expect(JSON.stringify(backup)).not.toMatch(/entitlement|isPro|lifetime/);
});

test('an entitlement that was added to a backup is ignored', async () => {
  const app = await launchStores();
  const entitlement = { isPro: true, plan: 'lifetime', expiresAt: null, checkedAt: null };

  await importBackup(app, { ...BACKUP, entitlement });

  expect(app.findRoutine('Workday')).toBeDefined();
  expect(app.stores.entitlement.getState().entitlement.isPro).toBe(false);
});

test('importing twice adds nothing', async () => {
  const app = await launchSampleData();
  await importBackup(app, BACKUP);
  const expectedData = await readUserData(app);

  await importBackup(app, BACKUP);

  expect(await readUserData(app)).toEqual(expectedData);
});

test('an import writes routines last', async () => {
  const app = await launchSampleData();

  await importBackup(app, BACKUP);

  expect(app.services.storage.writtenKeys.at(-1)).toBe('routines');
});

test('an import reports its progress after each month', async () => {
  const app = await launchStores();
  const progressValues = new Set();
  app.stores.backup.subscribe(({ importProgress }) => progressValues.add(importProgress));

  await importBackup(app, BACKUP);

  expect([...progressValues]).toEqual([0, 0.5, 1]);
});

test('an invalid last record prevents every write', async () => {
  const app = await launchStores();
  app.services.storage.writtenKeys = [];

  await importBackup(app, { ...BACKUP, sessions: [...BACKUP.sessions, {}] });
  await advanceTime(1000);

  expect(app.services.storage.writtenKeys).toEqual([]);
});

test.each([
  [50000000, 1],
  [50000001, 0],
])('a file of %i bytes is read %i times', async (sizeBytes, expectedReadCount) => {
  const { services, stores } = await launchStores();
  const file = services.files.selectFile('{}', sizeBytes);

  await stores.backup.getState().importBackup();

  expect(file.readText).toHaveBeenCalledTimes(expectedReadCount);
});

test('an imported routine above the free limit is playable', async () => {
  const app = await launchStores();
  await importBackup(app, { ...BACKUP, ...createNumberedRoutines({ routineCount: 7 }) });

  await app.startRoutine('Routine 7');

  expect(app.getActiveSession()).toMatchObject({ routineNameSnapshot: 'Routine 7' });
});

describe('a starter routine is kept', () => {
  test('when it has a session in History', async () => {
    const app = await launchStores();
    await app.startRoutine('Morning');
    app.sessionActions.skipStep();
    app.sessionActions.endSession();

    await importBackup(app, BACKUP);

    expect(app.findRoutine('Morning')).toBeDefined();
  });

  test('when it is started while the import writes', async () => {
    const app = await launchStores();
    app.services.storage.writeError = new Error('Disk full');
    importBackup(app, BACKUP);
    await flushPromises();

    await app.startRoutine('Morning');
    app.services.storage.writeError = null;
    await advanceTime(RETRY_TIMEOUT_MS);

    expect(app.findRoutine('Workday')).toBeDefined();
    expect(app.findRoutine('Morning')).toBeDefined();
  });
});

test('an import restores a session that was deleted since the launch', async () => {
  const app = await launchStores();
  await importBackup(app, BACKUP);
  app.stores.history.getState().deleteSessionWithUndo(BACKUP.sessions[0]);

  await importBackup(app, BACKUP);

  expect(await app.readHistory()).toEqual(BACKUP.sessions);
});

test('an import during a deletion that waits for a retry restores every session', async () => {
  const app = await launchSampleData();
  const backup = await exportBackup(app);
  app.services.storage.writeError = new Error('SQLITE_BUSY');
  deleteAllData(app.stores, app.services);

  importBackup(app, backup);
  await flushPromises();
  app.services.storage.writeError = null;
  await advanceTime(RETRY_TIMEOUT_MS);

  expect(await app.readHistory()).toEqual(backup.sessions);
});

test('the History reload after an import keeps a session whose write is queued', async () => {
  const app = await launchStores();
  const { saveSession, reloadHistory } = app.stores.history.getState();
  app.services.storage.writeError = new Error('Disk full');
  saveSession(BACKUP.sessions[0]);

  reloadHistory([]);

  expect(await app.readHistory()).toEqual([BACKUP.sessions[0]]);
});
