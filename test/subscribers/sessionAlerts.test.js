import { sortNumbers } from '../../src/domain/numbers';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { logError } from '../../src/utils/logError';
import { createFakeServices } from '../fakes/services';
import { NOW_MS } from '../support/builders';
import { installFakeClock } from '../support/clock';
import { createServicesAtReminderLimit } from '../support/reminders';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS, setForeground } from '../support/time';

jest.mock('../../src/utils/logError');

const NOTIFIER_ERROR = new Error('Simulated notifier error');

const ACTIONS = {
  pause: (app) => app.sessionActions.pauseSession(),
  resume: (app) => app.sessionActions.resumeSession(),
  skip: (app) => app.sessionActions.skipStep(),
  extend: (app) => app.sessionActions.extendStep(),
  end: (app) => app.sessionActions.endSession(),
  undo: (app) => app.runToastAction(),
  replace: (app) => app.startRoutine('Get Out the Door'),
  waitOneMinute: () => advanceTime(MS_PER_MINUTE),
};

installFakeClock();
beforeEach(() => logError.mockClear());

async function startMorning() {
  const app = await launchStores(createFakeServices({ notifier: { permission: 'granted' } }));
  await app.startRoutine('Morning');
  return app;
}

async function runActions(app, actionNames, intervalMs = 0) {
  for (const actionName of actionNames) {
    await ACTIONS[actionName](app);
    await advanceTime(intervalMs);
  }
}

/** Returns the times of the pending session alerts, in minutes after NOW_MS. */
function listAlertMinutes({ services }) {
  const alerts = services.notifier.listRequests().filter((request) => request.fireAt);
  return sortNumbers(alerts.map((alert) => (alert.fireAt - NOW_MS) / MS_PER_MINUTE));
}

test.each([
  { actionNames: [], minutes: [2, 7, 12, 27] },
  { actionNames: ['pause'], minutes: [] },
  { actionNames: ['pause', 'waitOneMinute', 'resume'], minutes: [3, 8, 13, 28] },
  { actionNames: ['waitOneMinute', 'skip'], minutes: [6, 11, 26] },
  { actionNames: ['extend'], minutes: [4, 9, 14, 29] },
  { actionNames: ['skip', 'undo'], minutes: [2, 7, 12, 27] },
  { actionNames: ['waitOneMinute', 'end'], minutes: [] },
  { actionNames: ['waitOneMinute', 'end', 'undo'], minutes: [2, 7, 12, 27] },
  { actionNames: ['waitOneMinute', 'replace'], minutes: [3, 6, 8] },
  { actionNames: ['waitOneMinute', 'waitOneMinute'], minutes: [7, 12, 27] },
])(
  'Morning after $actionNames has alerts at $minutes minutes',
  async ({ actionNames, minutes }) => {
    const app = await startMorning();

    await runActions(app, actionNames);

    expect(listAlertMinutes(app)).toEqual(minutes);
  },
);

test('a step change in the foreground plays one chime and delivers no alert', async () => {
  const { services } = await startMorning();

  await advanceTime(2 * MS_PER_MINUTE);

  expect(services.audio.playChime).toHaveBeenCalledTimes(1);
  expect(services.notifier.fireDueRequests()).toEqual([]);
});

test('in the background every alert is delivered, also while timers still run', async () => {
  const { services } = await startMorning();
  await setForeground(services, false);

  await advanceTime(27 * MS_PER_MINUTE);

  expect(services.notifier.fireDueRequests()).toHaveLength(4);
});

describe('20 quick actions', () => {
  const actionNames = Array(4).fill(['extend', 'pause', 'resume', 'skip', 'undo']).flat();
  const intervalMs = 150;
  // Each of the 4 cycles adds 2 minutes, and its pause and undo each add one interval.
  const expectedMinutes = [10.02, 15.02, 20.02, 35.02];

  test('leave the correct alerts with a slow notifier', async () => {
    const app = await startMorning();
    app.services.notifier.setDelayMs(200);

    await runActions(app, actionNames, intervalMs);
    await advanceTime(5000);

    expect(listAlertMinutes(app)).toEqual(expectedMinutes);
  });

  test('leave the correct alerts on the first state change after a failure', async () => {
    const app = await startMorning();
    app.services.notifier.setError(NOTIFIER_ERROR);
    await runActions(app, actionNames, intervalMs);
    app.services.notifier.setError(null);

    await setForeground(app.services, false);

    expect(listAlertMinutes(app)).toEqual(expectedMinutes);
    expect(logError).toHaveBeenCalledWith('syncNotifications', NOTIFIER_ERROR);
  });
});

test.each([
  ['never answers', (notifier) => notifier.setDelayMs(60 * MS_PER_MINUTE)],
  ['fails', (notifier) => notifier.setError(NOTIFIER_ERROR)],
])('a session finishes on time when the notifier %s', async (description, configureNotifier) => {
  const app = await startMorning();
  configureNotifier(app.services.notifier);

  app.sessionActions.skipStep();
  await advanceTime(25 * MS_PER_MINUTE);

  expect(await app.readHistory()).toMatchObject([{ state: 'finished' }]);
});

test('one rejected request does not block the others', async () => {
  const app = await startMorning();
  await runActions(app, ['pause']);
  jest.spyOn(app.services.notifier, 'schedule').mockRejectedValueOnce(NOTIFIER_ERROR);

  await runActions(app, ['resume']);

  expect(listAlertMinutes(app)).toHaveLength(3);
  expect(logError.mock.calls).toEqual([[expect.any(String), NOTIFIER_ERROR]]);
});

test('a launch cancels the alerts that a killed process did not cancel', async () => {
  const app = await startMorning();
  app.services.notifier.setError(NOTIFIER_ERROR);
  await runActions(app, ['pause']);
  app.killApp();
  app.services.notifier.setError(null);

  await launchStores(app.services);

  expect(listAlertMinutes(app)).toEqual([]);
});

test('turning on the step end warning during a session adds its alerts', async () => {
  const app = await startMorning();

  app.stores.settings.getState().updateSettings({ stepEndWarningOn: true });
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(listAlertMinutes(app)).toEqual([2, 6, 7, 11, 12, 26, 27]);
});

describe('with the most reminders that iOS allows', () => {
  test('a 100-step session never exceeds 64 pending requests', async () => {
    const app = await launchStores(createServicesAtReminderLimit({ stepCount: 100 }));
    app.stores.settings.getState().updateSettings({ stepEndWarningOn: true });
    await app.startRoutine('Routine 1');

    await runActions(app, ['skip', 'undo', 'extend', 'pause', 'resume']);
    await advanceTime(302 * MS_PER_MINUTE);

    expect(app.services.notifier.peakPendingCount).toBe(64);
    expect(app.services.notifier.listRequests()).toHaveLength(44);
  });

  test('a step change refills the 20 session slots', async () => {
    const app = await launchStores(createServicesAtReminderLimit({ stepCount: 100 }));
    await app.startRoutine('Routine 1');

    await advanceTime(3 * MS_PER_MINUTE);

    const nearestMinutes = Array.from({ length: 19 }, (_, index) => 6 + index * 3);
    expect(listAlertMinutes(app)).toEqual([...nearestMinutes, 300]);
  });

  test('the alerts of a session started on return do not wait for the reminders', async () => {
    const app = await launchStores(createServicesAtReminderLimit());
    await setForeground(app.services, false);
    app.services.notifier.setDelayMs(100);
    await setForeground(app.services, true);
    await advanceTime(0.01 * MS_PER_MINUTE);

    await app.startRoutine('Routine 1');
    await advanceTime(1000);

    expect(listAlertMinutes(app)).toEqual([3.01, 6.01, 9.01]);
  });
});
