import { NewerSchemaError } from '../../src/storage/repository';
import { createFakeServices } from '../fakes/services';
import STORED_DATA from '../fixtures/stored-data-v1.json';
import { installFakeClock } from '../support/clock';
import { listRoutineNames, readUserData } from '../support/storedData';
import { launchStores } from '../support/stores';
import { advanceTime, flushPromises, RETRY_TIMEOUT_MS } from '../support/time';

const LAUNCH_KEYS = [
  'schemaVersion',
  'routines',
  'steps',
  'schedules',
  'settings',
  'entitlement',
  'activeSession',
];

jest.mock('../../src/utils/logError');

installFakeClock();

let services;
let storage;

beforeEach(() => {
  services = createFakeServices({ storedValues: STORED_DATA });
  storage = services.storage;
});

function truncateValue(key) {
  const text = storage.textByKey.get(key).slice(0, -20);
  storage.textByKey.set(key, text);
  return text;
}

function hasCorruptValue(app) {
  return app.stores.storageStatus.getState().hasCorruptValue;
}

describe('a failing read', () => {
  test.each(LAUNCH_KEYS)('of %s stops the launch before any write', async (key) => {
    storage.unreadableKeys = [key];

    await expect(launchStores(services)).rejects.toThrow(key);
    await flushPromises();

    expect(storage.writtenKeys).toEqual([]);
  });

  test('of a month delays the write to it, so that its sessions stay', async () => {
    const app = await launchStores(services);
    storage.unreadableKeys = ['sessions:2027-01'];
    app.sessionActions.endSession();
    await advanceTime(RETRY_TIMEOUT_MS);

    storage.unreadableKeys = [];
    await advanceTime(RETRY_TIMEOUT_MS);

    expect(storage.getValue('sessions:2027-01')).toMatchObject([
      ...STORED_DATA['sessions:2027-01'],
      { id: STORED_DATA.activeSession.id },
    ]);
  });

  test('leaves a truncated value to be reported by the launch that succeeds', async () => {
    truncateValue('routines');
    storage.unreadableKeys = ['settings'];
    await expect(launchStores(services)).rejects.toThrow('settings');
    await flushPromises();
    storage.unreadableKeys = [];

    expect(hasCorruptValue(await launchStores(services))).toBe(true);
  });
});

describe('a truncated value', () => {
  test.each([...LAUNCH_KEYS, 'sessions:2026-12'])('of %s is copied as raw text', async (key) => {
    const text = truncateValue(key);

    await readUserData(await launchStores(services));
    await flushPromises();

    expect(storage.textByKey.get(`corrupt:${key}`)).toBe(text);
  });

  test.each(['routines', 'steps', 'schedules', 'settings', 'activeSession'])(
    'of %s causes no write to user data',
    async (key) => {
      truncateValue(key);

      await launchStores(services);
      await advanceTime(RETRY_TIMEOUT_MS);

      expect(storage.writtenKeys.sort()).toEqual([
        `corrupt:${key}`,
        'entitlement',
        'widgetSnapshot',
      ]);
    },
  );

  test('loads with its whole records', async () => {
    truncateValue('routines');

    const { stores } = await launchStores(services);

    expect(listRoutineNames(stores.routines.getState())).toEqual(['Workday', 'Reset Sprint']);
  });

  test('is reported on one launch only', async () => {
    truncateValue('routines');

    const firstApp = await launchStores(services);
    firstApp.killApp();
    const secondApp = await launchStores(services);

    expect([firstApp, secondApp].map(hasCorruptValue)).toEqual([true, false]);
  });

  test('never replaces an earlier copy', async () => {
    storage.textByKey.set('corrupt:routines', '[{"id');
    const text = truncateValue('routines');

    await launchStores(services);

    expect(Object.fromEntries(storage.textByKey)).toMatchObject({
      'corrupt:routines': '[{"id',
      'corrupt:routines:2': text,
    });
  });

  test('of a month is copied before an ended session is written to it', async () => {
    truncateValue('sessions:2027-01');
    const app = await launchStores(services);
    storage.writtenKeys = [];

    app.sessionActions.endSession();
    await flushPromises();

    expect(storage.writtenKeys).toEqual([
      'corrupt:sessions:2027-01',
      'sessions:2027-01',
      'activeSession',
    ]);
  });
});

test('data from a newer schemaVersion is left untouched', async () => {
  storage.textByKey.set('schemaVersion', '2');
  storage.textByKey.set('routines', '{"byId":{}}');

  await expect(launchStores(services)).rejects.toThrow(NewerSchemaError);
  await flushPromises();

  expect(storage.writtenKeys).toEqual([]);
});

describe('after a failing write', () => {
  async function changeDataWhileWritesFail() {
    const app = await launchStores(services);
    storage.writeError = new Error('Disk full');
    app.sessionActions.endSession();
    app.routineActions.updateRoutine(app.findRoutine('Workday').id, { name: 'Office' });
    await advanceTime(RETRY_TIMEOUT_MS);
    return app;
  }

  test('the changes stay in memory', async () => {
    const { bundles, sessions } = await readUserData(await changeDataWhileWritesFail());

    expect(bundles[0].routine.name).toBe('Office');
    expect(sessions[0].id).toBe(STORED_DATA.activeSession.id);
  });

  test('a retry stores every change', async () => {
    const app = await changeDataWhileWritesFail();
    const expectedData = await readUserData(app);

    storage.writeError = null;
    await advanceTime(RETRY_TIMEOUT_MS);
    app.killApp();

    expect(await readUserData(await launchStores(services))).toEqual(expectedData);
  });
});
