import {
  formatClockTime,
  formatCompactDuration,
  formatCountdown,
  formatDuration,
  formatElapsedTime,
} from '../../src/domain/format';

test.each([
  [119001, 120000, '02:00'],
  [119000, 120000, '01:59'],
  [1, 120000, '00:01'],
  [14400000, 14400000, '4:00:00'],
  [59000, 3600000, '0:00:59'],
])('formatCountdown shows %d of %d ms as %s', (remainingMs, stepTotalMs, expected) => {
  expect(formatCountdown(remainingMs, stepTotalMs)).toBe(expected);
});

test.each([
  [10, '10 sec'],
  [90, '1 min 30 sec'],
  [3900, '1 h 5 min'],
])('formatDuration shows %d seconds as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test.each([
  [45, '45 sec'],
  [90, '1:30'],
  [300, '5 min'],
  [14399, '3:59:59'],
])('formatCompactDuration shows %d seconds as %s', (totalSec, expected) => {
  expect(formatCompactDuration(totalSec)).toBe(expected);
});

test.each([
  [59.9, 'Under 1 min'],
  [60, '1 min'],
  [150, '3 min'],
])('formatElapsedTime shows %d seconds as %s', (elapsedSec, expected) => {
  expect(formatElapsedTime(elapsedSec)).toBe(expected);
});

test.each([
  [false, '12:05 AM'],
  [true, '00:05'],
])('formatClockTime with uses24HourClock %s shows %s', (uses24HourClock, expected) => {
  expect(formatClockTime(new Date(2027, 0, 11, 0, 5).getTime(), uses24HourClock)).toBe(expected);
});
