import { groupRecords } from '../../src/domain/records';
import { getRoutineBundle } from '../../src/domain/routineBundles';
import { sortByIndex } from '../../src/domain/routineQueries';
import { getMonthKey } from '../../src/domain/storageKeys';
import { buildFinishedSession } from './builders';

/** Returns one finished session per start time. `options` are those of buildFinishedSession. */
export function buildSessionsAt(startTimes, options) {
  return startTimes.map((time) => buildFinishedSession({ ...options, startMs: Date.parse(time) }));
}

/** Returns `sessions` by month key, for the `storedValues` of createFakeServices. */
export function buildStoredMonths(sessions) {
  return Object.fromEntries(groupRecords(sessions, getMonthKey));
}

export function listRoutineBundles(collections) {
  return sortByIndex(collections.routines).map(({ id }) => getRoutineBundle(collections, id));
}

export function listRoutineNames({ routines }) {
  return sortByIndex(routines).map((routine) => routine.name);
}

export function isMonthKey(key) {
  return /^sessions:\d{4}-\d{2}$/.test(key);
}

/** Returns everything that the screens can show. `app` is the result of launchStores. */
export async function readUserData(app) {
  return {
    bundles: listRoutineBundles(app.stores.routines.getState()),
    settings: app.stores.settings.getState().settings,
    activeSession: app.getActiveSession(),
    sessions: await app.readHistory(),
  };
}

/** Resolves with the backup store's `result`. Never settles when the import is interrupted. */
export async function importBackup(app, backup) {
  app.services.files.selectFile(JSON.stringify(backup));
  await app.stores.backup.getState().importBackup();
  return app.stores.backup.getState().result;
}

/** Resolves with the parsed content of the shared file. */
export async function exportBackup(app) {
  await app.stores.backup.getState().exportBackup();
  return JSON.parse(app.services.files.sharedFile.text);
}
