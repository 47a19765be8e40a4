import fc from 'fast-check';

import { getFillFraction, isSessionActive } from '../../src/domain/sessionQueries';
import { selectMonthKeys } from '../../src/domain/storageKeys';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time';
import { NOW_MS } from '../support/builders';
import { launchStores } from '../support/stores';
import { flushPromises, shiftClock } from '../support/time';

const RUN_OPTIONS = { seed: 20270111, numRuns: 150 };
const SESSION_ACTION_NAMES = [
  'pauseSession',
  'resumeSession',
  'extendStep',
  'skipStep',
  'completeStep',
  'endSession',
];

function createEventsArbitrary(...extraEvents) {
  const offsetMs = fc.oneof(fc.nat(15000), fc.nat(10 * MS_PER_MINUTE), fc.nat(8 * MS_PER_HOUR));
  const event = fc.oneof(
    {
      weight: 2,
      arbitrary: fc.record({ routineName: fc.constantFrom('Morning', 'Reset Sprint') }),
    },
    { weight: 5, arbitrary: fc.record({ actionName: fc.constantFrom(...SESSION_ACTION_NAMES) }) },
    { weight: 3, arbitrary: fc.record({ offsetMs }) },
    { weight: 2, arbitrary: fc.constant({ isRestart: true }) },
    ...extraEvents,
  );
  return fc.array(event, { minLength: 10, maxLength: 40, size: 'max' });
}

function listStoredSessions({ services: { storage } }) {
  const monthKeys = selectMonthKeys([...storage.textByKey.keys()]);
  return [storage.getValue('activeSession'), ...monthKeys.flatMap(storage.getValue)].filter(
    Boolean,
  );
}

/** Applies `events` to a fresh install, calls `checkState(app)` after each, and returns the app. */
async function applyEvents(events, checkState = () => {}) {
  jest.useFakeTimers({ now: NOW_MS });
  let app = await launchStores();
  for (const { routineName, actionName, offsetMs, isRestart, isUndo } of events) {
    if (routineName) await app.startRoutine(routineName);
    if (actionName) app.sessionActions[actionName]();
    if (offsetMs) shiftClock(offsetMs);
    if (isUndo) app.runToastAction();
    if (isRestart) {
      app.killApp();
      app = await launchStores(app.services);
    }
    await flushPromises();
    checkState(app);
  }
  app.sessionActions.advanceSession();
  await flushPromises();
  app.killApp();
  return app;
}

function assertAfterEveryEvent(checkState) {
  const backwardJump = fc.record({ offsetMs: fc.integer({ min: -30 * MS_PER_HOUR, max: -1 }) });
  const events = createEventsArbitrary(backwardJump, fc.constant({ isUndo: true }));
  return fc.assert(
    fc.asyncProperty(events, async (eventList) => {
      await applyEvents(eventList, checkState);
    }),
    RUN_OPTIONS,
  );
}

test('the fill stays within 0 and 1', () =>
  assertAfterEveryEvent((app) => {
    const session = app.getActiveSession();
    const fillFraction = session ? getFillFraction(session, Date.now()) : 0;

    expect(fillFraction).toBeGreaterThanOrEqual(0);
    expect(fillFraction).toBeLessThanOrEqual(1);
  }));

test('at most one stored session is active', () =>
  assertAfterEveryEvent((app) => {
    expect(listStoredSessions(app).filter(isSessionActive).length).toBeLessThanOrEqual(1);
  }));

test('every stored session passes validation at the next launch', () =>
  assertAfterEveryEvent((app) => {
    expect(app.stores.storageStatus.getState().hasCorruptValue).toBe(false);
  }));

test('while the clock only moves forward, restarts do not change the result', async () => {
  async function listSessionsWithoutIds(events) {
    return listStoredSessions(await applyEvents(events)).map(
      ({ id, routineId, steps, ...fields }) => ({
        ...fields,
        steps: steps.map(({ stepId, ...stepFields }) => stepFields),
      }),
    );
  }

  await fc.assert(
    fc.asyncProperty(createEventsArbitrary(), async (events) => {
      const expected = await listSessionsWithoutIds(events.filter((event) => !event.isRestart));

      expect(await listSessionsWithoutIds(events)).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});
