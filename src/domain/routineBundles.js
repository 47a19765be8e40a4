// `collections` is `{ routines, steps, schedules }`: three flat arrays, as they are stored.
// A bundle is `{ routine, steps, schedule }`: one routine with the records that belong to it.
import { DEFAULT_CHIME_PACK_ID } from './catalog';
import { MAX_NAME_LENGTH, truncateName } from './names';
import { assignSortIndexes, insertRecord, removeRecord } from './records';
import { findRoutine, findSchedule, listRoutineSteps, sortByIndex } from './routineQueries';
import { updateSchedule } from './schedules';
import { formatTimestamp } from './time';

export const EMPTY_COLLECTIONS = { routines: [], steps: [], schedules: [] };

const COPY_SUFFIX = ' copy';

/** `definition.steps` holds `{ name, durationSec }` in order. */
export function createRoutineBundle(definition, createId, nowMs) {
  const { name, materialId, chimePackId = DEFAULT_CHIME_PACK_ID, isTemplate = false } = definition;
  const routine = {
    id: createId(),
    name,
    materialId,
    chimePackId,
    sortIndex: 0,
    isTemplate,
    createdAt: formatTimestamp(nowMs),
    updatedAt: formatTimestamp(nowMs),
  };
  const steps = definition.steps.map((step, sortIndex) => ({
    id: createId(),
    routineId: routine.id,
    name: step.name,
    durationSec: step.durationSec,
    sortIndex,
  }));
  return { routine, steps, schedule: undefined };
}

/** Returns a copy of `bundle` with new ids and its reminder off. */
export function copyRoutineBundle({ routine, steps, schedule }, materialId, createId, nowMs) {
  const baseName = truncateName(routine.name, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  const name = baseName.trimEnd() + COPY_SUFFIX;
  const definition = { name, materialId, chimePackId: routine.chimePackId, steps };
  const copy = createRoutineBundle(definition, createId, nowMs);
  if (!schedule) return copy;

  const scheduleChanges = { id: createId(), routineId: copy.routine.id, enabled: false };
  return { ...copy, schedule: updateSchedule(schedule, scheduleChanges) };
}

export function getRoutineBundle({ routines, steps, schedules }, routineId) {
  return {
    routine: findRoutine(routines, routineId),
    steps: listRoutineSteps(steps, routineId),
    schedule: findSchedule(schedules, routineId),
  };
}

export function removeRoutineBundle({ routines, steps, schedules }, routineId) {
  return {
    routines: assignSortIndexes(removeRecord(sortByIndex(routines), routineId)),
    steps: steps.filter((step) => step.routineId !== routineId),
    schedules: schedules.filter((schedule) => schedule.routineId !== routineId),
  };
}

/** Inserts `bundle` at `index`, replacing any records of the same routine. */
export function insertRoutineBundle(collections, bundle, index = collections.routines.length) {
  const { routines, steps, schedules } = removeRoutineBundle(collections, bundle.routine.id);
  return {
    routines: assignSortIndexes(insertRecord(routines, bundle.routine, index)),
    steps: [...steps, ...bundle.steps],
    schedules: bundle.schedule ? [...schedules, bundle.schedule] : schedules,
  };
}
