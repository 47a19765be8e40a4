import { getRemainingMs } from '../../src/domain/sessionQueries';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime, flushPromises, shiftClock, suspendApp } from '../support/time';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchStores();
  await app.startRoutine('Morning');
});

test('starting the active routine again keeps its session', async () => {
  const session = app.getActiveSession();

  await app.startRoutine('Morning');

  expect(app.getActiveSession()).toBe(session);
});

describe('starting another routine', () => {
  beforeEach(async () => {
    await advanceTime(MS_PER_MINUTE);
    await app.startRoutine('Wind-down');
  });

  test('records the active session as ended early', async () => {
    expect(await app.readHistory()).toMatchObject([
      { routineNameSnapshot: 'Morning', state: 'endedEarly' },
    ]);
  });

  test('names the ended session in a toast', () => {
    expect(app.getToast().message).toBe('Morning ended early — still counts');
  });
});

test('deleting the routine leaves its session running', () => {
  const session = app.getActiveSession();

  app.routineActions.deleteRoutine(session.routineId);

  expect(app.getActiveSession()).toBe(session);
});

test.each(['skipStep', 'completeStep', 'extendStep'])(
  '%s just after an unseen boundary leaves the new step untouched',
  (actionName) => {
    shiftClock(2 * MS_PER_MINUTE + 50);

    app.sessionActions[actionName](0);

    expect(app.getActiveSession().currentStepIndex).toBe(1);
    expect(app.getActiveSession().steps[1]).toMatchObject({ outcome: 'pending', extraSec: 0 });
  },
);

describe.each([
  ['Skip', () => app.sessionActions.skipStep(0)],
  ['I’m done', () => app.sessionActions.completeStep(0)],
  ['End', () => app.sessionActions.endSession()],
  ['a replacement', () => app.startRoutine('Wind-down')],
])('undo of %s', (title, performAction) => {
  beforeEach(async () => {
    await advanceTime(30000);
    await performAction();
    await advanceTime(5000);
    app.runToastAction();
    await flushPromises();
  });

  test('restores the step with the time that it had left', () => {
    expect(app.getActiveSession()).toMatchObject({
      routineNameSnapshot: 'Morning',
      currentStepIndex: 0,
    });
    expect(getRemainingMs(app.getActiveSession(), Date.now())).toBe(90000);
  });

  test('leaves no stored History row', () => {
    expect(app.services.storage.getValue('sessions:2027-01')).toBeNull();
  });
});

test.each([
  [1000, true],
  [MS_PER_MINUTE, false],
])('after a suspension of %d ms, undo is offered: %s', async (durationMs, expected) => {
  app.sessionActions.skipStep(0);

  await suspendApp(app.services, durationMs);

  expect(app.getToast() !== null).toBe(expected);
});

test('two quick skips can both be undone', () => {
  app.sessionActions.skipStep(0);
  app.sessionActions.skipStep(1);

  app.runToastAction();
  app.runToastAction();

  expect(app.getActiveSession().currentStepIndex).toBe(0);
});

test('ending an accidental session keeps the undo of the session that it replaced', async () => {
  await advanceTime(MS_PER_MINUTE);
  await app.startRoutine('Wind-down');
  app.sessionActions.endSession();

  app.runToastAction();

  expect(app.getActiveSession().routineNameSnapshot).toBe('Morning');
});

test('a tap 150 ms after a timeout does not complete the new step', async () => {
  await advanceTime(2 * MS_PER_MINUTE + 150);

  app.sessionActions.completeStep(1);

  expect(app.getActiveSession().currentStepIndex).toBe(1);
});

test('a step timeout keeps the undo of a deleted routine', async () => {
  await advanceTime(2 * MS_PER_MINUTE - 1000);
  app.routineActions.deleteRoutine(app.findRoutine('Wind-down').id);

  await advanceTime(2000);

  expect(app.getToast().message).toBe('Wind-down deleted');
});

test('"Go back" is offered for 15 seconds after a timeout in the foreground', async () => {
  await advanceTime(7 * MS_PER_MINUTE + 14999);
  expect(app.getToast()).toMatchObject({ message: 'Still on Wash?', actionLabel: 'Go back' });

  await advanceTime(1);

  expect(app.getToast()).toBeNull();
});

test('"Go back" is not offered after a timeout in the background', async () => {
  await suspendApp(app.services, 2 * MS_PER_MINUTE + 500);

  expect(app.getToast()).toBeNull();
});

test.each([
  [60, true],
  [61, false],
])('a session that finished %d minutes ago has a Finish card: %s', async (ageMinutes, expected) => {
  await suspendApp(app.services, (27 + ageMinutes) * MS_PER_MINUTE);

  expect(app.stores.session.getState().finishedSession !== null).toBe(expected);
});

test('the Finish card does not return at the next launch', async () => {
  await suspendApp(app.services, 30 * MS_PER_MINUTE);
  app.killApp();

  const { stores } = await launchStores(app.services);

  expect(stores.session.getState().finishedSession).toBeNull();
});
