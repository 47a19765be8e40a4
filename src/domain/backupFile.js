import * as v from 'valibot';

import { MAX_STEP_COUNT } from './limits';
import { groupRecords } from './records';
import { findRoutine } from './routineQueries';
import {
  EndedSessionSchema,
  JsonSchema,
  RoutineSchema,
  SCHEMA_VERSION,
  ScheduleSchema,
  SettingsSchema,
  StepSchema,
} from './schemas';
import { formatTimestamp } from './time';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

const BACKUP_FORMAT = 'tidestep-backup';
const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;

function createCollectionSchema(recordSchema) {
  return v.pipe(
    v.array(recordSchema),
    v.check(
      (records) => new Set(records.map((record) => record.id)).size === records.length,
      'Expected unique ids',
    ),
  );
}

/** Requires each record of `key` to belong to a routine, with at most `maxCount` per routine. */
function createOwnershipCheck(key, maxCount) {
  const hasValidOwners = (backup) =>
    [...groupRecords(backup[key], (record) => record.routineId)].every(
      ([routineId, records]) =>
        findRoutine(backup.routines, routineId) && records.length <= maxCount,
    );
  const message = `Expected at most ${maxCount} ${key} for each id in routines, and no others`;
  return v.forward(v.check(hasValidOwners, message), [key]);
}

const BackupSchema = v.pipe(
  v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    routines: createCollectionSchema(RoutineSchema),
    steps: createCollectionSchema(StepSchema),
    schedules: createCollectionSchema(ScheduleSchema),
    settings: SettingsSchema,
    sessions: createCollectionSchema(EndedSessionSchema),
  }),
  createOwnershipCheck('steps', MAX_STEP_COUNT),
  createOwnershipCheck('schedules', 1),
);

export function serializeBackup({ routines, steps, schedules, settings, sessions }, nowMs) {
  // An interrupted deletion can leave steps or a schedule without their routine.
  const hasRoutine = (record) => findRoutine(routines, record.routineId);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: formatTimestamp(nowMs),
    routines,
    steps: steps.filter(hasRoutine),
    schedules: schedules.filter(hasRoutine),
    settings,
    sessions,
  });
}

/**
 * Returns `{ backup }`, or `{ issue }` with 'empty', 'truncated', 'foreign', 'newerVersion' or
 * 'invalid'. 'invalid' comes with the `issuePath` of the first invalid value.
 */
export function parseBackup(text) {
  // trim() also removes a byte order mark.
  const jsonText = text.trim();
  if (jsonText === '') return { issue: 'empty' };

  const json = v.safeParse(JsonSchema, jsonText);
  if (!json.success) {
    return { issue: JSON_OBJECT_START_PATTERN.test(jsonText) ? 'truncated' : 'foreign' };
  }
  if (json.output?.format !== BACKUP_FORMAT) return { issue: 'foreign' };
  if (json.output.schemaVersion > SCHEMA_VERSION) return { issue: 'newerVersion' };

  const result = v.safeParse(BackupSchema, json.output, { abortEarly: true });
  if (!result.success) return { issue: 'invalid', issuePath: v.getDotPath(result.issues[0]) };
  return { backup: result.output };
}
