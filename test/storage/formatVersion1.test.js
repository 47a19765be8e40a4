// Every release must open these two fixtures. A new format version adds fixtures and edits none.
import { createFakeServices } from '../fakes/services';
import BACKUP from '../fixtures/backup-v1.json';
import STORED_DATA from '../fixtures/stored-data-v1.json';
import { installFakeClock } from '../support/clock';
import { importBackup, listRoutineBundles, readUserData } from '../support/storedData';
import { launchStores } from '../support/stores';

installFakeClock();

describe('stored data of format version 1', () => {
  function launchFixture() {
    return launchStores(
      createFakeServices({ storedValues: STORED_DATA, billingMode: 'unavailable' }),
    );
  }

  test('opens with every routine, setting and session', async () => {
    expect(await readUserData(await launchFixture())).toEqual({
      bundles: listRoutineBundles(STORED_DATA),
      settings: STORED_DATA.settings,
      activeSession: STORED_DATA.activeSession,
      sessions: [...STORED_DATA['sessions:2027-01'], ...STORED_DATA['sessions:2026-12']],
    });
  });

  test('opens with its cached entitlement', async () => {
    const { stores } = await launchFixture();

    expect(stores.entitlement.getState().entitlement).toEqual(STORED_DATA.entitlement);
  });

  test('keeps the routine of each widget', async () => {
    const { services } = await launchFixture();

    expect(services.widgets.routineIds).toEqual(STORED_DATA.widgetRoutineIds);
  });
});

test('a backup of format version 1 imports with every routine, setting and session', async () => {
  const app = await launchStores();

  await importBackup(app, BACKUP);

  expect(await readUserData(app)).toEqual({
    bundles: listRoutineBundles(BACKUP),
    settings: BACKUP.settings,
    activeSession: null,
    sessions: BACKUP.sessions,
  });
});
