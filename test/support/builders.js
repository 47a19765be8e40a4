import { randomUUID } from 'node:crypto';

import { advanceSession, startSession } from '../../src/domain/session';
import { getSessionEndMs } from '../../src/domain/sessionQueries';
import { formatTimestamp, MS_PER_MINUTE } from '../../src/domain/time';

/** Monday 11 January 2027, 7:30 AM in the tests' time zone. */
export const NOW_MS = Date.parse('2027-01-11T07:30:00-05:00');

const MORNING_STEPS = [
  ['Water and meds', 120],
  ['Wash', 300],
  ['Dress', 300],
  ['Breakfast', 900],
];

/** Returns the time `elapsedMinutes` after NOW_MS. */
export function getTimeMs(elapsedMinutes) {
  return NOW_MS + elapsedMinutes * MS_PER_MINUTE;
}

export function buildRoutine(overrides) {
  return {
    id: randomUUID(),
    name: 'Morning',
    materialId: 'water',
    chimePackId: 'droplet',
    sortIndex: 0,
    isTemplate: false,
    createdAt: formatTimestamp(NOW_MS),
    updatedAt: formatTimestamp(NOW_MS),
    ...overrides,
  };
}

/** `definitions` holds `[name, durationSec]` pairs. The default is Morning: 2, 5, 5 and 15 min. */
export function buildSteps(routine, definitions = MORNING_STEPS) {
  return definitions.map(([name, durationSec], sortIndex) => ({
    id: randomUUID(),
    routineId: routine.id,
    name,
    durationSec,
    sortIndex,
  }));
}

export function buildSchedule(routine, overrides) {
  return {
    id: randomUUID(),
    routineId: routine.id,
    weekdays: [1],
    timeLocal: '07:00',
    enabled: true,
    notificationIds: [],
    ...overrides,
  };
}

export function buildRunningSession({
  routine = buildRoutine(),
  stepDefinitions,
  steps = buildSteps(routine, stepDefinitions),
  startMs = NOW_MS,
} = {}) {
  return startSession({ id: randomUUID(), routine, steps }, startMs);
}

/** Returns a session in which every step timed out. Takes the options of buildRunningSession. */
export function buildFinishedSession(options) {
  const session = buildRunningSession(options);
  return advanceSession(session, getSessionEndMs(session, NOW_MS));
}
