import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

/** Cuts `text` to MAX_NAME_LENGTH grapheme clusters, so that no emoji is split. */
export function truncateName(text) {
  return [...splitGraphemes(text)].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns `text` as a storable single-line name, or '' when it is blank. */
export function normalizeName(text) {
  return truncateName(text.replace(/[\r\n\t]+/g, ' ').trim()).trim();
}

export function isValidName(text) {
  if (text.trim() === '') return false;
  // Grapheme counting is slow, and a name never has more graphemes than UTF-16 code units.
  return text.length <= MAX_NAME_LENGTH || countGraphemes(text) <= MAX_NAME_LENGTH;
}
