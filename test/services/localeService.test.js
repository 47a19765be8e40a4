import { getCalendars } from 'expo-localization';

import { localeService } from '../../src/services/localeService';

jest.mock('expo-localization');

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['unknown', null, 7],
])('the first weekday %s (%s) is ISO weekday %i', (name, firstWeekday, isoWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(localeService.getPreferences().firstWeekday).toBe(isoWeekday);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('the 24-hour preference %s is reported as %s', (uses24hourClock, expectedValue) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(localeService.getPreferences().uses24HourClock).toBe(expectedValue);
});
