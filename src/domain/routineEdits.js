import { assignSortIndexes, removeRecord, updateRecord } from './records';
import { listRoutineSteps } from './routineQueries';
import { formatTimestamp, SECONDS_PER_MINUTE } from './time';

export const NEW_ROUTINE_NAME = 'My routine';
export const NEW_STEP_FIELDS = { name: 'New step', durationSec: 5 * SECONDS_PER_MINUTE };

/** Applies `changes` to a routine and marks it as edited at `nowMs`. */
export function editRoutine({ routines, steps, schedules }, routineId, changes, nowMs) {
  const editedFields = { ...changes, isTemplate: false, updatedAt: formatTimestamp(nowMs) };
  return { routines: updateRecord(routines, routineId, editedFields), steps, schedules };
}

/** Replaces a routine's ordered steps with `transformSteps(steps)`. */
export function editSteps(collections, routineId, transformSteps, nowMs) {
  const otherSteps = collections.steps.filter((step) => step.routineId !== routineId);
  const routineSteps = transformSteps(listRoutineSteps(collections.steps, routineId));
  const steps = [...otherSteps, ...assignSortIndexes(routineSteps)];
  return editRoutine({ ...collections, steps }, routineId, {}, nowMs);
}

export function editSchedule(collections, schedule, nowMs) {
  const schedules = [...removeRecord(collections.schedules, schedule.id), schedule];
  return editRoutine({ ...collections, schedules }, schedule.routineId, {}, nowMs);
}
