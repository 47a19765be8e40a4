import { formatSchedule, updateSchedule } from '../../src/domain/schedules';
import { buildRoutine, buildSchedule } from '../support/builders';

const US_LOCALE = { firstWeekday: 7, uses24HourClock: false };
const GERMAN_LOCALE = { firstWeekday: 1, uses24HourClock: true };

test('a schedule with no weekday is turned off', () => {
  const schedule = updateSchedule(buildSchedule(buildRoutine()), { weekdays: [] });

  expect(schedule).toMatchObject({ enabled: false, notificationIds: [] });
});

test.each([
  ['Daily 12:00 AM', [1, 2, 3, 4, 5, 6, 7], '00:00', US_LOCALE],
  ['Weekdays 7:30 AM', [1, 2, 3, 4, 5], '07:30', US_LOCALE],
  ['Weekends 12:05 PM', [6, 7], '12:05', US_LOCALE],
  ['Sun, Mon 6:00 PM', [1, 7], '18:00', US_LOCALE],
  ['Mon, Sun 18:00', [1, 7], '18:00', GERMAN_LOCALE],
])('formatSchedule returns "%s"', (expectedText, weekdays, timeLocal, locale) => {
  expect(formatSchedule({ weekdays, timeLocal }, locale)).toBe(expectedText);
});
