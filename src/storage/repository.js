import { DEFAULT_ENTITLEMENT, DEFAULT_SETTINGS } from '../domain/defaults';
import { removeRecord } from '../domain/records';
import { EMPTY_COLLECTIONS } from '../domain/routineBundles';
import { findRoutine } from '../domain/routineQueries';
import {
  ActiveSessionSchema,
  EndedSessionSchema,
  EntitlementSchema,
  RoutineSchema,
  SCHEMA_VERSION,
  ScheduleSchema,
  SchemaVersionSchema,
  StepSchema,
} from '../domain/schemas';
import { getMonthKey, selectMonthKeys, STORAGE_KEYS } from '../domain/storageKeys';
import {
  parseStoredCollection,
  parseStoredSettings,
  parseStoredValue,
} from '../domain/storedValues';
import { createJsonStorage } from './jsonStorage';

export class NewerSchemaError extends Error {}

const LAUNCH_PARSERS_BY_KEY = {
  [STORAGE_KEYS.routines]: (text) => parseStoredCollection(text, RoutineSchema),
  [STORAGE_KEYS.steps]: (text) => parseStoredCollection(text, StepSchema),
  [STORAGE_KEYS.schedules]: (text) => parseStoredCollection(text, ScheduleSchema),
  [STORAGE_KEYS.settings]: parseStoredSettings,
  [STORAGE_KEYS.entitlement]: (text) => parseStoredValue(text, EntitlementSchema),
  [STORAGE_KEYS.activeSession]: (text) => parseStoredValue(text, ActiveSessionSchema),
};

function parseSchemaVersion(text) {
  return parseStoredValue(text, SchemaVersionSchema);
}

function parseMonth(text) {
  return parseStoredCollection(text, EndedSessionSchema);
}

/** Maps the app's data to storage keys. Writes run in call order and never reject. */
export function createRepository(storage, listeners) {
  const jsonStorage = createJsonStorage(storage, listeners);
  const { readValue, writeValue, waitForWrites, cancelRetry } = jsonStorage;
  let savedCollections = EMPTY_COLLECTIONS;

  /** Reads everything except ended sessions. */
  async function loadLaunchData() {
    const schemaVersion = await readValue(STORAGE_KEYS.schemaVersion, parseSchemaVersion);
    if (schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(`schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}`);
    }

    const { routines, steps, schedules, settings, entitlement, activeSession } =
      await jsonStorage.readValues(LAUNCH_PARSERS_BY_KEY);
    if (schemaVersion === undefined) writeValue(STORAGE_KEYS.schemaVersion, SCHEMA_VERSION);

    savedCollections = { routines: routines ?? [], steps: steps ?? [], schedules: schedules ?? [] };
    return {
      collections: savedCollections,
      settings: settings ?? DEFAULT_SETTINGS,
      entitlement: entitlement ?? DEFAULT_ENTITLEMENT,
      activeSession: activeSession ?? null,
      // The `routines` check prevents a second seeding when `settings` is lost.
      isFirstLaunch: !settings?.templatesSeeded && routines === undefined,
    };
  }

  /**
   * The `routines` write is the commit point. Added steps and schedules are written before it and
   * those of a removed routine are dropped after it, so an interruption leaves every routine whole.
   */
  function saveCollections({ routines, steps, schedules }) {
    const belongsToRemovedRoutine = ({ routineId }) =>
      findRoutine(savedCollections.routines, routineId) && !findRoutine(routines, routineId);
    const removedSteps = savedCollections.steps.filter(belongsToRemovedRoutine);
    const removedSchedules = savedCollections.schedules.filter(belongsToRemovedRoutine);
    savedCollections = { routines, steps, schedules };

    writeValue(STORAGE_KEYS.steps, [...steps, ...removedSteps]);
    writeValue(STORAGE_KEYS.schedules, [...schedules, ...removedSchedules]);
    writeValue(STORAGE_KEYS.routines, routines);
    writeValue(STORAGE_KEYS.steps, steps);
    return writeValue(STORAGE_KEYS.schedules, schedules);
  }

  async function listMonthKeys() {
    return selectMonthKeys(await jsonStorage.listKeys());
  }

  async function readMonth(monthKey) {
    return (await readValue(monthKey, parseMonth)) ?? [];
  }

  /** Adds or replaces `sessions`, which all started in one UTC month. */
  function upsertSessions(sessions) {
    const ids = new Set(sessions.map((session) => session.id));
    return jsonStorage.updateValue(getMonthKey(sessions[0]), parseMonth, (storedSessions = []) => [
      ...storedSessions.filter((session) => !ids.has(session.id)),
      ...sessions,
    ]);
  }

  function removeSession(session) {
    return jsonStorage.updateValue(getMonthKey(session), parseMonth, (storedSessions = []) => {
      const remainingSessions = removeRecord(storedSessions, session.id);
      return remainingSessions.length > 0 ? remainingSessions : null;
    });
  }

  /** `routines` is removed first, so an interruption leaves no routine without its steps. */
  function removeUserData() {
    savedCollections = EMPTY_COLLECTIONS;
    writeValue(STORAGE_KEYS.routines, null);
    return jsonStorage.removeAllExcept([STORAGE_KEYS.entitlement, STORAGE_KEYS.schemaVersion]);
  }

  return {
    loadLaunchData,
    writeValue,
    saveCollections,
    listMonthKeys,
    readMonth,
    upsertSessions,
    removeSession,
    removeUserData,
    waitForWrites,
    cancelRetry,
  };
}
