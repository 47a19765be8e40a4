import { deleteAllData } from '../../src/stores/dataLifecycle';
import { createFakeServices } from '../fakes/services';
import STORED_DATA from '../fixtures/stored-data-v1.json';
import { installFakeClock } from '../support/clock';
import { exportBackup, listRoutineNames, readUserData } from '../support/storedData';
import { launchStores } from '../support/stores';
import { advanceTime } from '../support/time';

const STARTER_NAMES = ['Morning', 'Get Out the Door', 'Reset Sprint', 'Wind-down'];

installFakeClock();

describe('deleteAllData during a running session', () => {
  let app;
  let services;

  beforeEach(async () => {
    services = createFakeServices({
      storedValues: { ...STORED_DATA, 'corrupt:routines': STORED_DATA.routines },
      plan: 'yearly',
      notifier: { permission: 'granted' },
    });
    app = await launchStores(services);
    app.sessionActions.resumeSession();
    await exportBackup(app);
    await advanceTime(1000);

    await deleteAllData(app.stores, services);
    await advanceTime(1000);
  });

  test('ends the session', () => {
    expect(app.getActiveSession()).toBeNull();
  });

  test('ends the live activity', () => {
    expect(services.liveActivity.activities).toEqual([]);
  });

  test('cancels every notification', () => {
    expect(services.notifier.peakPendingCount).toBeGreaterThan(0);
    expect(services.notifier.listRequests()).toEqual([]);
  });

  test('clears the widgets', () => {
    expect(services.widgets.routineIds).toEqual({});
    expect(services.widgets.snapshot.routines.map(({ name }) => name)).toEqual(STARTER_NAMES);
  });

  test('deletes the last exported file', () => {
    expect(services.files.sharedFile).toBeNull();
  });

  test('leaves no stored value that refers to an earlier routine', () => {
    const storedText = [...services.storage.textByKey.values()].join();

    STORED_DATA.routines.forEach(({ id }) => expect(storedText).not.toContain(id));
  });

  test('stores the first-launch state', async () => {
    const { settings } = await readUserData(await launchStores());
    app.killApp();

    const relaunchedApp = await launchStores(services);

    expect(listRoutineNames(relaunchedApp.stores.routines.getState())).toEqual(STARTER_NAMES);
    expect(await readUserData(relaunchedApp)).toMatchObject({
      settings,
      activeSession: null,
      sessions: [],
    });
  });

  test('keeps Pro, also for an offline launch', async () => {
    app.killApp();
    services.billing.setMode('unavailable');

    const { stores } = await launchStores(services);

    expect(stores.entitlement.getState().entitlement.isPro).toBe(true);
  });
});
