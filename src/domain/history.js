import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatClockTime, formatElapsedTime } from './format';
import { countSteps, getElapsedSec } from './sessionQueries';
import { parseTimestamp } from './time';

export const SESSION_STATE_LABELS = {
  finished: 'Finished',
  endedEarly: 'Ended early — still counts',
};

/**
 * Returns the ended sessions, newest first. `changesById` maps an id to the session that replaces
 * the stored one, or to null after a deletion. A row with the active session's id is the remainder
 * of an interrupted write, and is ignored.
 */
export function listHistorySessions(storedSessions, changesById, activeSessionId) {
  const unchangedSessions = storedSessions.filter((session) => !(session.id in changesById));
  return [...unchangedSessions, ...Object.values(changesById)]
    .filter((session) => session !== null && session.id !== activeSessionId)
    .sort((first, second) => parseTimestamp(second.startedAt) - parseTimestamp(first.startedAt));
}

function formatDay(timeMs, nowMs) {
  const dayDifference = differenceInCalendarDays(nowMs, timeMs);
  if (dayDifference === 0) return 'Today';
  if (dayDifference === 1) return 'Yesterday';
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "Yesterday, 7:31 AM", "Tue, Jan 5, 6:12 PM" */
export function formatSessionStart(session, nowMs, uses24HourClock) {
  const startMs = parseTimestamp(session.startedAt);
  return `${formatDay(startMs, nowMs)}, ${formatClockTime(startMs, uses24HourClock)}`;
}

/** "3 done · 1 skipped". Zero counts are omitted. */
export function formatOutcomeCounts(session) {
  return ['done', 'skipped']
    .filter((outcome) => countSteps(session, outcome) > 0)
    .map((outcome) => `${countSteps(session, outcome)} ${outcome}`)
    .join(' · ');
}

/** "24 min · 3 done · 1 skipped" */
export function formatSessionSummary(session) {
  const parts = [formatElapsedTime(getElapsedSec(session)), formatOutcomeCounts(session)];
  return parts.filter(Boolean).join(' · ');
}
