import fc from 'fast-check';

import { isValidName, normalizeName } from '../../src/domain/names';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['empty text', '', ''],
  ['whitespace', ' \t\u00A0\u3000', ''],
  ['invisible characters', '\u200F \u200B', ''],
  ['surrounding spaces', '  Wash  ', 'Wash'],
  ['pasted line breaks', 'Wash\r\nand\u2028dress\n', 'Wash and dress'],
  ['40 characters', 'a'.repeat(40), 'a'.repeat(40)],
  ['41 characters', 'a'.repeat(41), 'a'.repeat(40)],
  ['a space at the limit', `${'a'.repeat(39)} b`, 'a'.repeat(39)],
  ['an emoji at the limit', `${'a'.repeat(39)}${FAMILY_EMOJI}b`, 'a'.repeat(39) + FAMILY_EMOJI],
  ['41 flags', '🇯🇵'.repeat(41), '🇯🇵'.repeat(40)],
  ['Arabic', 'اشرب الماء', 'اشرب الماء'],
  ['markup', '<b>x</b>', '<b>x</b>'],
])('normalizeName handles %s', (description, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each([
  ['a blank name', ' '],
  ['41 characters', 'a'.repeat(41)],
  ['41 emoji', FAMILY_EMOJI.repeat(41)],
])('isValidName rejects %s', (description, text) => {
  expect(isValidName(text)).toBe(false);
});

test('normalizeName returns a valid or empty name for any text', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString({ maxLength: 80, size: 'max' }), (text) => {
      const name = normalizeName(text);

      expect(name === '' || isValidName(name)).toBe(true);
    }),
  );
});
