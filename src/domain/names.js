import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

const LINE_BREAK_OR_TAB_PATTERN = /[\t\n\v\f\r\u2028\u2029]+/g;
// Pasted text and right-to-left keyboards leave zero-width and direction characters behind.
const BLANK_PATTERN = /^[\s\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/;

/** Cuts `text` to `maxLength` grapheme clusters, so that no emoji is split. */
export function truncateName(text, maxLength = MAX_NAME_LENGTH) {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

/** Returns `text` as a storable single-line name, or '' when it is blank. */
export function normalizeName(text) {
  const name = truncateName(text.replace(LINE_BREAK_OR_TAB_PATTERN, ' ').trim()).trim();
  return BLANK_PATTERN.test(name) ? '' : name;
}

export function isValidName(text) {
  if (text.trim() === '') return false;
  // Grapheme counting is slow, and a name never has more graphemes than UTF-16 code units.
  return text.length <= MAX_NAME_LENGTH || countGraphemes(text) <= MAX_NAME_LENGTH;
}
