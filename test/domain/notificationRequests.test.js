import { DEFAULT_SETTINGS } from '../../src/domain/defaults';
import { buildNotificationRequests } from '../../src/domain/notificationRequests';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { buildRoutine, buildRunningSession, buildSchedule, NOW_MS } from '../support/builders';

const WARNING_SETTINGS = { ...DEFAULT_SETTINGS, stepEndWarningOn: true };

function buildRequests(overrides, nowMs = NOW_MS) {
  const state = {
    activeSession: null,
    routines: [],
    schedules: [],
    settings: DEFAULT_SETTINGS,
    isPro: true,
    uses24HourClock: false,
    maxPendingCount: 64,
    ...overrides,
  };
  return buildNotificationRequests(state, nowMs);
}

function listFireMinutes(requests, category) {
  return requests
    .filter((request) => request.category === category)
    .map((request) => (request.fireAt - NOW_MS) / MS_PER_MINUTE);
}

describe('session alerts', () => {
  const activeSession = buildRunningSession({ routine: buildRoutine({ chimePackId: 'glass' }) });

  test.each([
    [false, ['Wash until 7:37 AM', 'Dress until 7:42 AM', 'Breakfast until 7:57 AM']],
    [true, ['Wash until 07:37', 'Dress until 07:42', 'Breakfast until 07:57']],
  ])('name the new step and its end time (uses24HourClock %s)', (uses24HourClock, titles) => {
    const requests = buildRequests({ activeSession, uses24HourClock });

    expect(requests.map((request) => request.title)).toEqual(['That counts.', ...titles]);
  });

  test('play the chime pack of the routine', () => {
    const requests = buildRequests({ activeSession, settings: WARNING_SETTINGS });

    expect(Object.fromEntries(requests.map(({ category, sound }) => [category, sound]))).toEqual({
      step: 'glass_step.wav',
      warning: 'glass_warning.wav',
      finish: 'glass_finish.wav',
    });
  });

  test.each([
    [{ chimeVolume: 0 }, { sound: null, vibrate: true }],
    [{ hapticsOn: false }, { sound: 'glass_finish.wav', vibrate: false }],
  ])('follow the setting %j', (changes, expectedFields) => {
    const settings = { ...DEFAULT_SETTINGS, ...changes };

    expect(buildRequests({ activeSession, settings })[0]).toMatchObject(expectedFields);
  });

  test('omit the boundaries that passed in the background', () => {
    const requests = buildRequests({ activeSession }, NOW_MS + 7 * MS_PER_MINUTE);

    expect(listFireMinutes(requests, 'step')).toEqual([12]);
  });

  test('include a warning 1 minute before the end of each step of 3 minutes or more', () => {
    const stepDefinitions = [
      ['Shoes', 180],
      ['Bag', 300],
      ['Keys', 179],
    ];

    const requests = buildRequests({
      activeSession: buildRunningSession({ stepDefinitions }),
      settings: WARNING_SETTINGS,
    });

    expect(listFireMinutes(requests, 'warning')).toEqual([2, 7]);
  });

  test.each([
    [1, [], []],
    [3, [2, 7], []],
    [5, [2, 7, 12], [6]],
  ])(
    'fill %i slots with the finish, the nearest steps, then warnings',
    (maxPendingCount, stepMinutes, warningMinutes) => {
      const requests = buildRequests({
        activeSession,
        settings: WARNING_SETTINGS,
        maxPendingCount,
      });

      expect(listFireMinutes(requests, 'finish')).toEqual([27]);
      expect(listFireMinutes(requests, 'step')).toEqual(stepMinutes);
      expect(listFireMinutes(requests, 'warning')).toEqual(warningMinutes);
    },
  );
});

describe('reminders', () => {
  const routine = buildRoutine();

  function buildReminders(scheduleFields) {
    const schedules = [buildSchedule(routine, scheduleFields)];
    return buildRequests({ routines: [routine], schedules });
  }

  test('repeat weekly on each selected ISO weekday', () => {
    expect(buildReminders({ weekdays: [1, 7], timeLocal: '18:05' })).toMatchObject([
      { repeatWeekly: { weekday: 1, hour: 18, minute: 5 } },
      { repeatWeekly: { weekday: 7, hour: 18, minute: 5 } },
    ]);
  });

  test('collapse seven weekdays into one daily request', () => {
    expect(buildReminders({ weekdays: [1, 2, 3, 4, 5, 6, 7] })).toMatchObject([
      { repeatDaily: { hour: 7, minute: 0 } },
    ]);
  });

  test.each([
    ['is off', { enabled: false }],
    ['has no routine', { routineId: buildRoutine().id }],
  ])('are omitted when the schedule %s', (description, scheduleFields) => {
    expect(buildReminders(scheduleFields)).toEqual([]);
  });
});
