// Every function here takes ended sessions, newest first.
import { startOfWeek } from 'date-fns/startOfWeek';

import { padTwoDigits } from './format';
import { MAX_STEP_DURATION_SEC } from './limits';
import { clampNumber, getMedian, sortNumbers } from './numbers';
import { groupRecords } from './records';
import { findRoutine } from './routineQueries';
import { getMonthKey } from './storageKeys';
import { MINUTES_PER_HOUR, parseTimestamp, SECONDS_PER_MINUTE } from './time';

export const INSIGHT_MONTH_COUNT = 3;

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MIN_SUGGESTION_SAMPLE_COUNT = 5;

/** Returns the sessions of the latest INSIGHT_MONTH_COUNT months that have any. */
export function selectInsightSessions(sessions) {
  return [...groupRecords(sessions, getMonthKey).values()].slice(0, INSIGHT_MONTH_COUNT).flat();
}

/** Returns `{ weekStartMs, sessionCount }` for each week that has a session, oldest first. */
export function countSessionsPerWeek(sessions, firstWeekday) {
  // date-fns numbers Sunday 0; ISO numbers it 7.
  const options = { weekStartsOn: firstWeekday % 7 };
  const weeks = groupRecords(sessions, (session) =>
    startOfWeek(parseTimestamp(session.startedAt), options).getTime(),
  );
  return [...weeks]
    .map(([weekStartMs, weekSessions]) => ({ weekStartMs, sessionCount: weekSessions.length }))
    .reverse();
}

/** Returns the median minute of the day, with the 24-hour circle cut at its widest gap. */
function getCircularMedian(minutesOfDay) {
  const sortedMinutes = sortNumbers(minutesOfDay);
  const precedingMinutes = [sortedMinutes.at(-1) - MINUTES_PER_DAY, ...sortedMinutes];
  const gaps = sortedMinutes.map((minute, index) => minute - precedingMinutes[index]);
  const firstMinute = sortedMinutes[gaps.indexOf(Math.max(...gaps))];
  const unwrappedMinutes = sortedMinutes.map((minute) =>
    minute < firstMinute ? minute + MINUTES_PER_DAY : minute,
  );
  return Math.round(getMedian(unwrappedMinutes)) % MINUTES_PER_DAY;
}

function getTypicalTimeLocal(sessions) {
  const startDates = sessions.map((session) => new Date(session.startedAt));
  const minuteOfDay = getCircularMedian(
    startDates.map((date) => date.getHours() * MINUTES_PER_HOUR + date.getMinutes()),
  );
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Returns `{ routineId, routineName, timeLocal }` per routine, the most often started first. */
export function listTypicalStarts(sessions, routines) {
  return [...groupRecords(sessions, (session) => session.routineId)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([routineId, routineSessions]) => ({
      routineId,
      routineName: findRoutine(routines, routineId)?.name ?? routineSessions[0].routineNameSnapshot,
      timeLocal: getTypicalTimeLocal(routineSessions),
    }));
}

/** Returns `{ step, suggestedSec }` for each of `steps` whose usual time differs from its plan. */
export function listDurationSuggestions(sessions, steps) {
  const doneSteps = sessions
    .flatMap((session) => session.steps)
    .filter((sessionStep) => sessionStep.outcome === 'done');
  const samplesByStepId = groupRecords(doneSteps, (sessionStep) => sessionStep.stepId);

  return steps.flatMap((step) => {
    const samples = samplesByStepId.get(step.id) ?? [];
    if (samples.length < MIN_SUGGESTION_SAMPLE_COUNT) return [];

    const medianSec = getMedian(samples.map((sample) => sample.actualSec));
    if (Math.abs(medianSec - step.durationSec) < SECONDS_PER_MINUTE) return [];

    const roundedSec = Math.round(medianSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
    const suggestedSec = clampNumber(roundedSec, SECONDS_PER_MINUTE, MAX_STEP_DURATION_SEC);
    return suggestedSec === step.durationSec ? [] : [{ step, suggestedSec }];
  });
}
