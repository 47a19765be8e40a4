import fc from 'fast-check';

import {
  decrementDuration,
  incrementDuration,
  parseDurationFields,
} from '../../src/domain/durationInput';

const LAST_DURATION_SEC = 315;

test.each([
  ['0', '10', 10, null],
  ['0', '90', 90, null],
  ['240', '00', 14400, null],
  ['10 s', '00', 10, null],
  ['90 s', '00', 90, null],
  ['4 h', '00', 14400, null],
  ['1:30', '00', 90, null],
  ['1,5', '00', 90, null],
  [' 07 ', '5', 425, null],
  ['١٢', '۳۰', 750, null],
  ['١٫٥', '00', 90, null],
  ['１２', '00', 720, null],
  ['0', '9', 10, 'belowMinimum'],
  ['240', '01', 14400, 'aboveMaximum'],
  ['300', '00', 14400, 'aboveMaximum'],
  ['5 h', '00', 14400, 'aboveMaximum'],
  ['', ' ', LAST_DURATION_SEC, null],
  ['', '15', LAST_DURATION_SEC, null],
  ['', '90', 90, null],
  ['2', '', 120, null],
  ['abc', '00', LAST_DURATION_SEC, 'notNumeric'],
  ['2', '-5', LAST_DURATION_SEC, 'notNumeric'],
  ['1e2', '00', LAST_DURATION_SEC, 'notNumeric'],
])(
  'minutes "%s" and seconds "%s" give %i seconds with the issue %s',
  (minutesText, secondsText, durationSec, issue) => {
    const result = parseDurationFields({ minutesText, secondsText }, LAST_DURATION_SEC);

    expect(result).toEqual({ durationSec, issue });
  },
);

test('any text gives a whole number of seconds from 10 seconds to 4 hours', () => {
  const fieldText = fc.oneof(fc.fullUnicodeString(), fc.stringMatching(/^[\d.,:]{0,5} ?[hms]?$/));

  fc.assert(
    fc.property(fc.record({ minutesText: fieldText, secondsText: fieldText }), (fields) => {
      const { durationSec } = parseDurationFields(fields, LAST_DURATION_SEC);

      expect(Number.isInteger(durationSec)).toBe(true);
      expect(durationSec).toBeGreaterThanOrEqual(10);
      expect(durationSec).toBeLessThanOrEqual(14400);
    }),
  );
});

test.each([
  [30, 20],
  [60, 50],
  [90, 60],
  [300, 240],
])('decrementDuration changes %i seconds to %i', (durationSec, expectedSec) => {
  expect(decrementDuration(durationSec)).toBe(expectedSec);
});

test.each([
  [30, 40],
  [60, 120],
  [90, 150],
  [300, 360],
])('incrementDuration changes %i seconds to %i', (durationSec, expectedSec) => {
  expect(incrementDuration(durationSec)).toBe(expectedSec);
});
