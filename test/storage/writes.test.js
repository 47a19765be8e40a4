import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time';
import { createFakeServices } from '../fakes/services';
import { buildFinishedSession, buildRunningSession } from '../support/builders';
import { installFakeClock } from '../support/clock';
import { buildStoredMonths, exportBackup, isMonthKey } from '../support/storedData';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS, flushPromises, setForeground } from '../support/time';

installFakeClock();

/** Returns the keys that `action` writes without any delay, in order. */
async function recordWrittenKeys(app, action) {
  const { storage } = app.services;
  await flushPromises();
  storage.writtenKeys = [];
  await action();
  await flushPromises();
  return storage.writtenKeys;
}

test('the first launch stores each collection under one key', async () => {
  const { services } = await launchStores();

  expect((await services.storage.getAllKeys()).sort()).toEqual([
    'entitlement',
    'routines',
    'schedules',
    'schemaVersion',
    'settings',
    'steps',
    'widgetSnapshot',
  ]);
});

test.each(['routines', 'steps', 'schedules', 'sessions:2027-01'])(
  'each record of %s starts with its id, which recovery from a truncated value requires',
  async (key) => {
    const app = await launchStores();
    app.routineActions.addStep(app.findRoutine('Morning').id);
    app.routineActions.changeSchedule(app.findRoutine('Morning').id, { timeLocal: '08:00' });
    await app.startRoutine('Morning');

    await advanceTime(MS_PER_HOUR);

    const firstFieldNames = app.services.storage
      .getValue(key)
      .map((record) => Object.keys(record)[0]);
    expect(new Set(firstFieldNames)).toEqual(new Set(['id']));
  },
);

test('deleted starter routines are not seeded again', async () => {
  const app = await launchStores();
  app.stores.routines.getState().routines.forEach(({ id }) => app.routineActions.deleteRoutine(id));
  await advanceTime(EDIT_DEBOUNCE_MS);
  app.killApp();

  const { stores } = await launchStores(app.services);

  expect(stores.routines.getState().routines).toEqual([]);
});

describe('edits', () => {
  function renameRoutine(app) {
    const [routine] = app.stores.routines.getState().routines;
    app.routineActions.updateRoutine(routine.id, { name: 'Sunrise' });
  }

  function disableHaptics(app) {
    app.stores.settings.getState().updateSettings({ hapticsOn: false });
  }

  const EDITS = [
    ['routines', renameRoutine],
    ['settings', disableHaptics],
  ];

  test.each(EDITS)('%s is written 500 ms after the last edit', async (key, applyEdit) => {
    const app = await launchStores();
    applyEdit(app);
    await advanceTime(300);
    applyEdit(app);

    expect(await recordWrittenKeys(app, () => advanceTime(499))).toEqual([]);
    expect(await recordWrittenKeys(app, () => advanceTime(1))).toContain(key);
  });

  test.each(EDITS)('%s is written when the app leaves the foreground', async (key, applyEdit) => {
    const app = await launchStores();
    applyEdit(app);

    expect(await recordWrittenKeys(app, () => setForeground(app.services, false))).toContain(key);
  });

  test('routines is written when Editor closes', async () => {
    const app = await launchStores();
    renameRoutine(app);

    expect(await recordWrittenKeys(app, app.routineActions.closeEditor)).toEqual(['routines']);
  });
});

describe('sessions', () => {
  async function launchRunningSession() {
    const app = await launchStores();
    await app.startRoutine('Morning');
    await advanceTime(MS_PER_MINUTE);
    return app;
  }

  test.each([
    ['pauseSession', ['activeSession']],
    ['extendStep', ['activeSession']],
    ['skipStep', ['activeSession']],
    ['completeStep', ['activeSession']],
    ['endSession', ['sessions:2027-01', 'activeSession']],
  ])('%s writes %j at once', async (actionName, expectedKeys) => {
    const app = await launchRunningSession();

    expect(await recordWrittenKeys(app, app.sessionActions[actionName])).toEqual(expectedKeys);
  });

  test('undoing End writes activeSession before it removes the History row', async () => {
    const app = await launchRunningSession();
    app.sessionActions.endSession();

    const writtenKeys = await recordWrittenKeys(app, app.runToastAction);

    expect(writtenKeys).toEqual(['activeSession', 'sessions:2027-01']);
  });

  test.each([
    ['2027-01-31T18:50:00-05:00', 'sessions:2027-01'],
    ['2027-01-31T19:10:00-05:00', 'sessions:2027-02'],
  ])('a 27-minute session that starts at %s is stored under %s', async (time, expectedKey) => {
    jest.setSystemTime(Date.parse(time));
    const { services } = await launchRunningSession();

    await advanceTime(MS_PER_HOUR);

    expect((await services.storage.getAllKeys()).filter(isMonthKey)).toEqual([expectedKey]);
  });

  test('export ignores a History row that has the id of the active session', async () => {
    const activeSession = buildRunningSession();
    const months = buildStoredMonths([{ ...buildFinishedSession(), id: activeSession.id }]);
    const services = createFakeServices({ storedValues: { activeSession, ...months } });

    const backup = await exportBackup(await launchStores(services));

    expect(backup.sessions).toEqual([]);
  });
});
