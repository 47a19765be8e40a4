import fc from 'fast-check';

import { createSampleRoutines, createStoredValues } from '../../dev/scenarios/sampleData';
import { getNextStep } from '../../src/domain/sessionQueries';
import { deleteAllData } from '../../src/stores/dataLifecycle';
import { createFakeServices } from '../fakes/services';
import { connectStorage } from '../fakes/storage';
import BACKUP from '../fixtures/backup-v1.json';
import { buildSteps, NOW_MS } from '../support/builders';
import { installFakeClock } from '../support/clock';
import { exportBackup, importBackup, readUserData } from '../support/storedData';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS } from '../support/time';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 4, endOnFailure: true };

/** Morning has run for `elapsedMs`, which is within its first three steps. */
const initialStateArbitrary = fc.record({
  sessionCount: fc.integer({ min: 1, max: 60 }),
  elapsedMs: fc.integer({ min: 10000, max: 700000 }),
  // AsyncStorage lists its keys in no defined order.
  isKeyOrderReversed: fc.boolean(),
});

const ACTIONS = {
  skip: (app) => app.sessionActions.skipStep(),
  end: (app) => app.sessionActions.endSession(),
  undo: (app) => app.runToastAction(),
  start: (app) => app.sessionActions.startSession(app.findRoutine('Wind-down').id),
  finish: (app) => app.sessionActions.completeStep(),
  skipToLastStep(app) {
    while (getNextStep(app.getActiveSession())) app.sessionActions.skipStep();
  },
  async deleteSession(app) {
    const [session] = await app.readHistory();
    app.stores.history.getState().deleteSessionWithUndo(session);
  },
  deleteRoutine: (app) => app.routineActions.deleteRoutine(app.findRoutine('Morning').id),
  importBackup: (app) => importBackup(app, BACKUP),
};

installFakeClock();

/** Sequential ids make the results of two runs comparable. */
function createRepeatableServices(storedValues) {
  let idCount = 0;
  function createId() {
    idCount += 1;
    return `11111111-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }
  jest.setSystemTime(NOW_MS);
  return { ...createFakeServices({ storedValues }), ids: { createId } };
}

/**
 * Runs `action` on a new `prepareApp()` and kills the app after 0 writes, then after 1, and so on
 * until no write is cut off. Returns the result of `inspectApp` on each relaunched app.
 */
async function interruptEachWrite(prepareApp, action, inspectApp = readUserData) {
  const results = [];
  for (let writeLimit = 0; ; writeLimit += 1) {
    const app = await prepareApp();
    const { storage } = app.services;
    storage.writtenKeys = [];
    app.killAfterWrites(writeLimit);
    action(app);
    await advanceTime(EDIT_DEBOUNCE_MS);
    app.killApp();
    const isComplete = storage.writtenKeys.length < writeLimit;

    const relaunchedApp = await launchStores(app.services);
    results.push(await inspectApp(relaunchedApp));
    relaunchedApp.killApp();
    if (isComplete) return results;
  }
}

/** Calls `checkScenario(prepareApp)` for each seeded initial state. */
function checkInitialStates(precedingActionNames, checkScenario) {
  const property = fc.asyncProperty(initialStateArbitrary, (initialState) => {
    const { sessionCount, elapsedMs, isKeyOrderReversed } = initialState;
    const entries = Object.entries(createStoredValues(createSampleRoutines(), { sessionCount }));
    const storedValues = Object.fromEntries(isKeyOrderReversed ? entries.toReversed() : entries);
    return checkScenario(async function prepareApp() {
      const app = await launchStores(createRepeatableServices(storedValues));
      await app.startRoutine('Morning');
      await advanceTime(elapsedMs);
      for (const name of precedingActionNames) await ACTIONS[name](app);
      await advanceTime(EDIT_DEBOUNCE_MS);
      return app;
    });
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** Returns `[id, record]` pairs. A routine with its steps and schedule is one record. */
function listRecordEntries({ bundles, activeSession, sessions }) {
  return [
    ...bundles.map(({ routine: { sortIndex, ...routine }, steps, schedule }) => [
      routine.id,
      { routine, steps, schedule },
    ]),
    ...[activeSession, ...sessions].filter(Boolean).map((session) => [session.id, session]),
  ];
}

/** In every result, each record exists at most once and equals its first or its last version. */
function expectAtomicRecords(results) {
  const initialRecords = new Map(listRecordEntries(results[0]));
  const finalRecords = new Map(listRecordEntries(results.at(-1)));
  expect(finalRecords).not.toEqual(initialRecords);

  for (const entries of results.map(listRecordEntries)) {
    const records = new Map(entries);
    expect(entries).toHaveLength(records.size);
    for (const id of new Set([...records.keys(), ...initialRecords.keys()])) {
      expect([initialRecords.get(id), finalRecords.get(id)]).toContainEqual(records.get(id));
    }
  }
}

test.each([
  ['start', ['end'], 1],
  // While Morning is active, this replaces it.
  ['start', [], 1],
  ['skip', [], 0],
  ['finish', ['skipToLastStep'], 0],
  ['end', [], 0],
  ['deleteSession', [], -1],
  ['deleteRoutine', [], -1],
  ['undo', ['skip'], 0],
  ['undo', ['end'], 0],
  ['undo', ['skipToLastStep', 'finish'], 0],
  ['undo', ['start'], -1],
  ['undo', ['deleteSession'], 1],
  ['undo', ['deleteRoutine'], 1],
  ['importBackup', [], BACKUP.routines.length + BACKUP.sessions.length],
])('an interrupted %s after %j loses and doubles nothing', (name, precedingNames, countChange) =>
  checkInitialStates(precedingNames, async (prepareApp) => {
    const results = await interruptEachWrite(prepareApp, ACTIONS[name]);

    const recordCounts = results.map((result) => listRecordEntries(result).length);
    expect(recordCounts.at(-1) - recordCounts[0]).toBe(countChange);
    expectAtomicRecords(results);
  }),
);

test('an interrupted deleteAllData leaves each record whole or removed', () =>
  checkInitialStates([], async (prepareApp) => {
    const action = (app) => deleteAllData(app.stores, app.services);

    const results = await interruptEachWrite(prepareApp, action, async (app) => {
      const data = await readUserData(app);
      // Each seeding gives the starter routines new ids.
      return { ...data, bundles: data.bundles.filter(({ routine }) => !routine.isTemplate) };
    });

    expectAtomicRecords(results);
  }));

test.each([
  ['a new phone', {}],
  [
    'an older version of its routine',
    {
      routines: [{ ...BACKUP.routines[0], name: 'Old', updatedAt: BACKUP.routines[0].createdAt }],
      steps: buildSteps(BACKUP.routines[0]),
    },
  ],
])('an interrupted import onto %s completes when repeated', async (_, storedValues) => {
  const prepareApp = () => launchStores(createRepeatableServices(storedValues));

  const results = await interruptEachWrite(prepareApp, ACTIONS.importBackup, async (app) => {
    await importBackup(app, BACKUP);
    return exportBackup(app);
  });

  results.forEach((result) => expect(result).toEqual({ ...BACKUP, exportedAt: result.exportedAt }));
});

test('an interrupted first launch still ends with each starter routine once and whole', async () => {
  const { services: completedServices } = await launchStores();

  for (const writeLimit of completedServices.storage.writtenKeys.keys()) {
    const services = createFakeServices();
    const storage = connectStorage(services.storage);
    storage.killAfterWrites(writeLimit);
    (await launchStores({ ...services, storage })).killApp();

    const { bundles } = await readUserData(await launchStores(services));

    expect(bundles.map(({ steps }) => steps.length)).toEqual([4, 3, 3, 4]);
  }
});
