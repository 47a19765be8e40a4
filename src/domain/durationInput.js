import { padTwoDigits } from './format';
import { MAX_STEP_DURATION_SEC, MIN_STEP_DURATION_SEC } from './limits';
import { clampNumber } from './numbers';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './time';

const SECONDS_PER_UNIT = { h: SECONDS_PER_HOUR, m: SECONDS_PER_MINUTE, s: 1 };
const QUANTITY_PATTERN = /^(\d+\.?\d*|\.\d+)\s*(h|hrs?|hours?|m|mins?|minutes?|s|secs?|seconds?)?$/;
const MINUTES_AND_SECONDS_PATTERN = /^(\d+):(\d\d)$/;
const SMALL_INCREMENT_SEC = 10;

/** Converts full-width, Arabic and Persian digits, and decimal separators, to ASCII. */
function normalizeNumberText(text) {
  return (
    text
      .normalize('NFKC')
      // Both digit ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/[,\u066B]/, '.')
      .trim()
      .toLowerCase()
  );
}

/** Returns the seconds that `text` describes, or NaN. A unit in `text` overrides `fieldUnit`. */
function parseField(text, fieldUnit) {
  const numberText = normalizeNumberText(text);
  const [, minutes, seconds] = MINUTES_AND_SECONDS_PATTERN.exec(numberText) ?? [];
  if (minutes) return Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);

  const [, quantity, unit = fieldUnit] = QUANTITY_PATTERN.exec(numberText) ?? [];
  return Math.round(Number(quantity) * SECONDS_PER_UNIT[unit[0]]);
}

export function getDurationFields(durationSec) {
  return {
    minutesText: String(Math.floor(durationSec / SECONDS_PER_MINUTE)),
    secondsText: padTwoDigits(durationSec % SECONDS_PER_MINUTE),
  };
}

/** Returns `{ durationSec, issue }`, where `issue` is null, 'belowMinimum' or 'aboveMaximum'. */
export function clampDuration(requestedSec) {
  const durationSec = clampNumber(requestedSec, MIN_STEP_DURATION_SEC, MAX_STEP_DURATION_SEC);
  if (requestedSec < durationSec) return { durationSec, issue: 'belowMinimum' };
  if (requestedSec > durationSec) return { durationSec, issue: 'aboveMaximum' };
  return { durationSec, issue: null };
}

/** Returns what blank fields stand for: the last value, or 0 once the other field is changed. */
export function getBlankFieldValues(fields, lastDurationSec) {
  const lastFields = getDurationFields(lastDurationSec);
  const hasTypedValue = Object.entries(fields).some(
    ([name, text]) => text.trim() !== '' && text !== lastFields[name],
  );
  return hasTypedValue ? getDurationFields(0) : lastFields;
}

/** Returns the clamped duration. Unreadable text keeps the last one, with the issue 'notNumeric'. */
export function parseDurationFields(fields, lastDurationSec) {
  const blankValues = getBlankFieldValues(fields, lastDurationSec);
  const requestedSec =
    parseField(fields.minutesText.trim() || blankValues.minutesText, 'm') +
    parseField(fields.secondsText.trim() || blankValues.secondsText, 's');
  if (Number.isNaN(requestedSec)) return { durationSec: lastDurationSec, issue: 'notNumeric' };
  return clampDuration(requestedSec);
}

// The steppers move by a minute, or by 10 seconds below one minute.

export function incrementDuration(durationSec) {
  if (durationSec < SECONDS_PER_MINUTE) return durationSec + SMALL_INCREMENT_SEC;
  return durationSec + SECONDS_PER_MINUTE;
}

export function decrementDuration(durationSec) {
  if (durationSec <= SECONDS_PER_MINUTE) return durationSec - SMALL_INCREMENT_SEC;
  return Math.max(durationSec - SECONDS_PER_MINUTE, SECONDS_PER_MINUTE);
}
