import { screen } from '@testing-library/react-native';

import { createNumberedRoutines, createStoredValues } from '../../dev/scenarios/sampleData';
import { createFakeServices } from '../fakes/services';
import { launchApp, openTab } from '../support/app';
import { NOW_MS } from '../support/builders';
import { exportBackup, importBackup, isMonthKey } from '../support/storedData';
import { launchStores } from '../support/stores';

const SESSION_COUNT = 15000;
const BYTES_PER_MEBIBYTE = 1024 * 1024;

describe('with 15,000 sessions of 8 steps', () => {
  let services;
  let importResult;

  // The history goes through a backup, so that the app writes every stored value itself.
  beforeAll(async () => {
    jest.useFakeTimers({ now: NOW_MS });
    const collections = createNumberedRoutines({ routineCount: 4, stepCount: 8 });
    const storedValues = createStoredValues(collections, { sessionCount: SESSION_COUNT });
    const backup = await exportBackup(await launchStores(createFakeServices({ storedValues })));

    services = createFakeServices({ plan: 'lifetime' });
    const app = await launchStores(services);
    importResult = await importBackup(app, backup);
    app.killApp();
  });

  beforeEach(() => {
    services.storage.readKeys = [];
  });

  test('the backup imports whole', () => {
    expect(importResult).toMatchObject({ addedRoutineCount: 4, addedSessionCount: SESSION_COUNT });
  });

  test('no stored value exceeds 1 MiB', () => {
    const sizes = [...services.storage.textByKey.values()].map((text) => Buffer.byteLength(text));

    expect(Math.max(...sizes)).toBeLessThanOrEqual(BYTES_PER_MEBIBYTE);
  });

  test('the launch reads no month', async () => {
    await launchApp(services);

    expect(screen.getByText('Routine 1')).toBeOnTheScreen();
    expect(services.storage.readKeys.filter(isMonthKey)).toEqual([]);
  });

  test('opening History reads the latest three months', async () => {
    await launchApp(services);

    await openTab('History');

    expect(services.storage.readKeys.filter(isMonthKey)).toEqual([
      'sessions:2027-01',
      'sessions:2026-12',
      'sessions:2026-11',
    ]);
  });

  test('History mounts only its first rows', async () => {
    await launchApp(services);

    await openTab('History');

    expect(screen.getAllByRole('button', { name: /^Routine \d,/ }).length).toBeLessThan(20);
  });
});
