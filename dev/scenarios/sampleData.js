import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { MATERIAL_IDS } from '../../src/domain/catalog';
import { DEFAULT_SETTINGS } from '../../src/domain/defaults';
import { groupRecords } from '../../src/domain/records';
import {
  createRoutineBundle,
  EMPTY_COLLECTIONS,
  getRoutineBundle,
  insertRoutineBundle,
} from '../../src/domain/routineBundles';
import { DEFAULT_SCHEDULE_FIELDS, updateSchedule } from '../../src/domain/schedules';
import {
  completeStep,
  endSession,
  extendStep,
  getNextTimeoutMs,
  skipStep,
  startSession,
} from '../../src/domain/session';
import { getCurrentStep, isSessionActive } from '../../src/domain/sessionQueries';
import { addStarterRoutines } from '../../src/domain/starterRoutines';
import { getMonthKey } from '../../src/domain/storageKeys';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time';

const START_HOURS = [7, 8, 18, 22];
const SKIP_AFTER_MS = 8000;

let idCount = 0;

function createSampleId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function createSchedule(routine, fields) {
  const schedule = { id: createSampleId(), routineId: routine.id, ...DEFAULT_SCHEDULE_FIELDS };
  return updateSchedule(schedule, { enabled: true, ...fields });
}

function addRoutine(collections, definition) {
  return insertRoutineBundle(
    collections,
    createRoutineBundle(definition, createSampleId, Date.now()),
  );
}

function listNumberedSteps(stepCount, durationSec) {
  return Array.from({ length: stepCount }, (_, index) => ({
    name: `Exercise ${index + 1}`,
    durationSec,
  }));
}

/** The starter routines, one in each material, two of them with a reminder. */
export function createSampleRoutines() {
  const { routines, steps } = addStarterRoutines(EMPTY_COLLECTIONS, createSampleId, Date.now());
  const materialIds = ['water', 'mercury', 'sand', 'honey'];
  return {
    routines: routines.map((routine, index) => ({
      ...routine,
      materialId: materialIds[index],
      isTemplate: false,
    })),
    steps,
    schedules: [
      createSchedule(routines[0], { weekdays: [1, 2, 3, 4, 5] }),
      createSchedule(routines[3], { timeLocal: '22:00' }),
    ],
  };
}

export function createNumberedRoutines({
  routineCount,
  stepCount = 3,
  materialId = 'water',
  chimePackId,
}) {
  const definitions = Array.from({ length: routineCount }, (_, index) => ({
    name: `Routine ${index + 1}`,
    materialId,
    chimePackId,
    steps: listNumberedSteps(stepCount, 180),
  }));
  return definitions.reduce(addRoutine, EMPTY_COLLECTIONS);
}

/** 40-character names, a 4-hour step, 100 steps and no steps. */
export function createLimitRoutines() {
  const longSteps = [
    { name: 'Write the quarterly report for the board', durationSec: 14400 },
    { name: 'Donaudampfschifffahrtsgesellschaftsmütze', durationSec: 14399 },
    { name: 'اشرب الماء وتناول الدواء 💧', durationSec: 10 },
  ];
  const definitions = [
    { name: 'Sunday evening reset before a busy week.', steps: longSteps },
    { name: 'Circuit', steps: listNumberedSteps(100, 45) },
    { name: 'Someday', steps: [] },
  ].map((definition, index) => ({ ...definition, materialId: MATERIAL_IDS[index] }));
  const collections = definitions.reduce(addRoutine, EMPTY_COLLECTIONS);
  const schedule = createSchedule(collections.routines[0], {
    weekdays: [1, 2, 3, 4, 6, 7],
    timeLocal: '22:30',
  });
  return { ...collections, schedules: [schedule] };
}

/** Plays a routine through the session rules. `seed` selects which steps are skipped or extended. */
function simulateSession(bundle, startMs, seed) {
  let session = startSession({ id: createSampleId(), ...bundle }, startMs);
  let stepStartMs = startMs;
  while (isSessionActive(session)) {
    const { stepIndex, nameSnapshot } = getCurrentStep(session);
    if (stepIndex === 2 && seed % 7 === 1) return endSession(session, stepStartMs + MS_PER_MINUTE);
    if (nameSnapshot === 'Wash' && seed % 4 > 0) session = extendStep(session, stepStartMs);

    if (stepIndex === 2 && seed % 3 === 0) {
      stepStartMs += SKIP_AFTER_MS;
      session = skipStep(session, stepStartMs);
    } else {
      stepStartMs = getNextTimeoutMs(session);
      session = completeStep(session, stepStartMs);
    }
  }
  return session;
}

/** Returns `sessionCount` past sessions by month key: each routine daily, unless `hasGaps`. */
function createSampleHistory(collections, { sessionCount, hasGaps = false }) {
  const bundles = collections.routines
    .map(({ id }) => getRoutineBundle(collections, id))
    .filter(({ steps }) => steps.length > 0);
  const sessions = [];
  for (let dayOffset = 0; sessions.length < sessionCount; dayOffset += 1) {
    bundles.forEach((bundle, index) => {
      const seed = dayOffset * 5 + index * 11;
      const time = {
        hours: START_HOURS[index],
        minutes: 26 + (seed % 17),
        seconds: 0,
        milliseconds: 0,
      };
      const startMs = set(subDays(Date.now(), dayOffset), time).getTime();
      const isGap = hasGaps && (seed % 13 > 7 - index || Math.floor(dayOffset / 14) === 2);
      if (!isGap && startMs < Date.now() - MS_PER_HOUR) {
        sessions.push(simulateSession(bundle, startMs, seed));
      }
    });
  }
  return Object.fromEntries(groupRecords(sessions.slice(0, sessionCount), getMonthKey));
}

/** Returns the stored values of an installed app that holds `collections`. */
export function createStoredValues(collections, historyOptions = { sessionCount: 0 }) {
  const settings = { ...DEFAULT_SETTINGS, templatesSeeded: true };
  return { ...collections, settings, ...createSampleHistory(collections, historyOptions) };
}

/** Returns the stored values of an app that has cached `plan`. The plan 'none' has no value. */
export function createEntitlementValues(plan = 'none') {
  if (plan === 'none') return {};
  return { entitlement: { isPro: true, plan, expiresAt: null, checkedAt: null } };
}
