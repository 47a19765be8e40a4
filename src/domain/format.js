import { format } from 'date-fns/format';

import {
  MINUTES_PER_HOUR,
  MS_PER_HOUR,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from './time';

const SHORT_UNITS = { hour: 'h', minute: 'min', second: 'sec' };

function splitDuration(totalSec) {
  return {
    hour: Math.floor(totalSec / SECONDS_PER_HOUR),
    minute: Math.floor(totalSec / SECONDS_PER_MINUTE) % MINUTES_PER_HOUR,
    second: totalSec % SECONDS_PER_MINUTE,
  };
}

function listDurationParts(totalSec) {
  const parts = Object.entries(splitDuration(totalSec)).filter(([, count]) => count > 0);
  return parts.length > 0 ? parts : [['minute', 0]];
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "1 step", "4 steps" */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "30 sec", "1 min 30 sec", "1 h 5 min" */
export function formatDuration(totalSec) {
  return listDurationParts(totalSec)
    .map(([unit, count]) => `${count} ${SHORT_UNITS[unit]}`)
    .join(' ');
}

/** "1 minute 30 seconds", for screen readers. */
export function formatSpokenDuration(totalSec) {
  return listDurationParts(totalSec)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

/** A measured time, to the nearest minute: "Under 1 min", "24 min". */
export function formatElapsedTime(elapsedSec) {
  if (elapsedSec < SECONDS_PER_MINUTE) return 'Under 1 min';
  return formatDuration(Math.round(elapsedSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE);
}

/** MM:SS, rounded up. A step of an hour or more uses H:MM:SS to its end, so the width is fixed. */
export function formatCountdown(remainingMs, stepTotalMs) {
  const { hour, minute, second } = splitDuration(Math.ceil(remainingMs / MS_PER_SECOND));
  const minutesAndSeconds = `${padTwoDigits(minute)}:${padTwoDigits(second)}`;
  return stepTotalMs >= MS_PER_HOUR ? `${hour}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Like formatDuration, but "1:30" where that would give both minutes and seconds. */
export function formatCompactDuration(totalSec) {
  const hasMinutesAndSeconds = totalSec > SECONDS_PER_MINUTE && totalSec % SECONDS_PER_MINUTE > 0;
  if (!hasMinutesAndSeconds) return formatDuration(totalSec);

  const totalMs = totalSec * MS_PER_SECOND;
  return formatCountdown(totalMs, totalMs).replace(/^0/, '');
}

/** "7:57 AM" or "07:57", in the local time zone. */
export function formatClockTime(timeMs, uses24HourClock) {
  return format(timeMs, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Step 2 of 4" */
export function formatStepPosition(session) {
  return `Step ${session.currentStepIndex + 1} of ${session.steps.length}`;
}
