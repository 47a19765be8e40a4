import { getRoutineBundle, insertRoutineBundle, removeRoutineBundle } from './routineBundles';
import { findRoutine, sortByIndex } from './routineQueries';
import { parseTimestamp } from './time';

/** Without this, a new phone would list its own starter routines beside the imported ones. */
function removeUnusedStarters(collections, backup, startedRoutineIds) {
  return collections.routines
    .filter(({ id, isTemplate }) => isTemplate && !startedRoutineIds.has(id))
    .filter(({ id }) => !findRoutine(backup.routines, id))
    .reduce((result, { id }) => removeRoutineBundle(result, id), collections);
}

/**
 * Merges a backup's routines by id. A routine with its steps and schedule is one unit, and the
 * later `updatedAt` wins. Returns `{ collections, addedRoutineCount, updatedRoutineCount }`.
 */
export function mergeBackupRoutines(localCollections, backup, startedRoutineIds) {
  let collections = removeUnusedStarters(localCollections, backup, startedRoutineIds);
  let addedRoutineCount = 0;
  let updatedRoutineCount = 0;

  for (const routine of sortByIndex(backup.routines)) {
    const localRoutine = findRoutine(collections.routines, routine.id);
    const bundle = getRoutineBundle(backup, routine.id);
    if (!localRoutine) {
      collections = insertRoutineBundle(collections, bundle);
      addedRoutineCount += 1;
    } else if (parseTimestamp(routine.updatedAt) > parseTimestamp(localRoutine.updatedAt)) {
      collections = insertRoutineBundle(collections, bundle, localRoutine.sortIndex);
      updatedRoutineCount += 1;
    }
  }
  return { collections, addedRoutineCount, updatedRoutineCount };
}

export function listNewSessions(backup, localSessions) {
  const localIds = new Set(localSessions.map((session) => session.id));
  return backup.sessions.filter((session) => !localIds.has(session.id));
}
