import {
  countSessionsPerWeek,
  listDurationSuggestions,
  listTypicalStarts,
  selectInsightSessions,
} from '../../src/domain/insights';
import { buildFinishedSession, buildRoutine, buildSteps } from '../support/builders';
import { buildSessionsAt } from '../support/storedData';

const MONDAY = 1;
const SUNDAY = 7;

const routine = buildRoutine();

test('selectInsightSessions takes the latest three stored months, however old', () => {
  const months = ['2026-09', '2026-09', '2026-02', '2024-07', '2024-06'];
  const sessions = buildSessionsAt(months.map((month) => `${month}-15T07:00`));

  expect(selectInsightSessions(sessions)).toEqual(sessions.slice(0, 4));
});

test.each([
  [
    'omits a week without sessions',
    MONDAY,
    ['01-19', '01-06', '01-04'],
    { '01-04': 2, '01-18': 1 },
  ],
  ['can start a week on Monday', MONDAY, ['01-11', '01-10'], { '01-04': 1, '01-11': 1 }],
  ['can start a week on Sunday', SUNDAY, ['01-11', '01-10'], { '01-10': 2 }],
  ['spans a daylight-saving change', MONDAY, ['03-14', '03-13'], { '03-08': 2 }],
])('countSessionsPerWeek %s', (_, firstWeekday, days, expectedCountsByDay) => {
  const sessions = buildSessionsAt(days.map((day) => `2027-${day}T23:30`));

  expect(countSessionsPerWeek(sessions, firstWeekday)).toEqual(
    Object.entries(expectedCountsByDay).map(([day, sessionCount]) => ({
      weekStartMs: Date.parse(`2027-${day}T00:00`),
      sessionCount,
    })),
  );
});

describe('listTypicalStarts', () => {
  test.each([
    [['07:31'], '07:31'],
    [['07:00', '07:10', '15:00'], '07:10'],
    [['11:50', '12:10'], '12:00'],
    [['23:50', '00:10'], '00:00'],
    [['23:30', '23:45', '00:40'], '23:45'],
    [['23:30', '00:20', '00:40'], '00:20'],
  ])('the median of %j is %s', (times, timeLocal) => {
    const startTimes = times.map((time) => `2027-01-05T${time}`);

    expect(listTypicalStarts(buildSessionsAt(startTimes, { routine }), [routine])).toEqual([
      { routineId: routine.id, routineName: 'Morning', timeLocal },
    ]);
  });

  test('each routine has its own median', () => {
    const sessions = buildSessionsAt(['2027-01-05T22:00', '2027-01-05T07:00']);

    const times = listTypicalStarts(sessions, []).map((start) => start.timeLocal);

    expect(times).toEqual(['22:00', '07:00']);
  });

  test.each([
    ['renamed', 'Sunrise', [{ ...routine, name: 'Sunrise' }]],
    ['deleted', 'Morning', []],
  ])('a %s routine is named %s', (_, routineName, routines) => {
    const sessions = [buildFinishedSession({ routine })];

    expect(listTypicalStarts(sessions, routines)).toMatchObject([{ routineName }]);
  });
});

describe('listDurationSuggestions for a 5-minute step', () => {
  const [step] = buildSteps(routine, [['Wash', 300]]);

  function buildSamples(actualSeconds, outcome = 'done') {
    return actualSeconds.map((actualSec) => {
      const session = buildFinishedSession({ routine, steps: [step] });
      return { ...session, steps: [{ ...session.steps[0], actualSec, outcome }] };
    });
  }

  test.each([
    [[400, 410, 415, 430, 3000], 420],
    [[360, 360, 360, 360, 360], 360],
    [[240, 240, 240, 300, 300], 240],
    [[2, 2, 2, 2, 2], 60],
  ])('%j suggests %i seconds', (actualSeconds, suggestedSec) => {
    const suggestions = listDurationSuggestions(buildSamples(actualSeconds), [step]);

    expect(suggestions).toEqual([{ step, suggestedSec }]);
  });

  const longSamples = buildSamples([420, 420, 420, 420, 420]);

  test.each([
    ['four samples', longSamples.slice(1), [step]],
    [
      'a skipped fifth sample',
      [...longSamples.slice(1), ...buildSamples([420], 'skipped')],
      [step],
    ],
    ['a median that differs by 59 seconds', buildSamples([359, 359, 359, 900, 900]), [step]],
    ['a plan that now equals the median', longSamples, [{ ...step, durationSec: 420 }]],
    ['a deleted step', longSamples, []],
  ])('nothing is suggested for %s', (_, sessions, steps) => {
    expect(listDurationSuggestions(sessions, steps)).toEqual([]);
  });
});
