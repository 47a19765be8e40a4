import { formatSessionStart, formatSessionSummary } from '../../src/domain/history';
import { advanceSession, endSession, skipStep } from '../../src/domain/session';
import { buildFinishedSession, buildRunningSession, NOW_MS } from '../support/builders';
import { buildSessionsAt } from '../support/storedData';

test.each([
  ['2027-01-11T00:00', false, 'Today, 12:00 AM'],
  ['2027-01-10T23:59', false, 'Yesterday, 11:59 PM'],
  ['2027-01-05T18:12', true, 'Tue, Jan 5, 18:12'],
  ['2026-12-31T22:00', false, 'Dec 31, 2026, 10:00 PM'],
])('formatSessionStart shows %s (24-hour: %s) as "%s"', (time, uses24HourClock, expectedText) => {
  const [session] = buildSessionsAt([time]);

  expect(formatSessionStart(session, NOW_MS, uses24HourClock)).toBe(expectedText);
});

test.each([
  ['27 min · 4 done', buildFinishedSession()],
  ['Under 1 min', endSession(buildRunningSession(), NOW_MS + 59000)],
  [
    '26 min · 3 done · 1 skipped',
    advanceSession(skipStep(buildRunningSession(), NOW_MS + 60000), NOW_MS + 3600000),
  ],
])('formatSessionSummary gives "%s", with no zero count', (expectedText, session) => {
  expect(formatSessionSummary(session)).toBe(expectedText);
});
