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

function countBundleRecords({ steps, schedule }) {
  return steps.length + (schedule ? 1 : 0);
}

/** With equal `updatedAt`, a local bundle that has fewer records lost them to a corrupt value. */
function shouldReplaceBundle(localBundle, bundle) {
  const localUpdatedMs = parseTimestamp(localBundle.routine.updatedAt);
  const updatedMs = parseTimestamp(bundle.routine.updatedAt);
  if (updatedMs !== localUpdatedMs) return updatedMs > localUpdatedMs;
  return countBundleRecords(bundle) > countBundleRecords(localBundle);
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
    const localBundle = getRoutineBundle(collections, routine.id);
    const bundle = getRoutineBundle(backup, routine.id);
    if (!localBundle.routine) {
      collections = insertRoutineBundle(collections, bundle);
      addedRoutineCount += 1;
    } else if (shouldReplaceBundle(localBundle, bundle)) {
      collections = insertRoutineBundle(collections, bundle, localBundle.routine.sortIndex);
      updatedRoutineCount += 1;
    }
  }
  return { collections, addedRoutineCount, updatedRoutineCount };
}

export function listNewSessions(backup, localSessions) {
  const localIds = new Set(localSessions.map((session) => session.id));
  return backup.sessions.filter((session) => !localIds.has(session.id));
}
