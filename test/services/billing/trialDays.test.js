import { getTrialDays } from '../../../src/services/billing/trialDays';

test.each([
  ['P14D', 1, 14],
  ['P2W', 1, 14],
  ['P1W', 2, 14],
  ['P4W2D', 1, 30],
  ['P1M', 1, 30],
  ['P1Y', 1, 365],
  ['', 1, null],
])('getTrialDays(%j, %i) is %s', (period, periodCount, expectedDays) => {
  expect(getTrialDays(period, periodCount)).toBe(expectedDays);
});
