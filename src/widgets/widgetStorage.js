import * as v from 'valibot';

import { JsonSchema } from '../domain/schemas';
import { STORAGE_KEYS } from '../domain/storageKeys';
import { WidgetRoutineIdsSchema, WidgetSnapshotSchema } from '../domain/widgetSnapshot';
import { logError } from '../utils/logError';

/** Returns `emptyValue` for a missing or invalid value. Rejects when the read itself fails. */
async function readValue(storage, key, schema, emptyValue) {
  const json = await storage.getItem(key);
  if (json === null) return emptyValue;

  const result = v.safeParse(v.pipe(JsonSchema, schema), json);
  if (result.success) return result.output;

  logError(`parse ${key}`, v.summarize(result.issues));
  return emptyValue;
}

export function readWidgetSnapshot(storage) {
  return readValue(storage, STORAGE_KEYS.widgetSnapshot, WidgetSnapshotSchema, { routines: [] });
}

export function readWidgetRoutineIds(storage) {
  return readValue(storage, STORAGE_KEYS.widgetRoutineIds, WidgetRoutineIdsSchema, {});
}

function writeWidgetRoutineIds(storage, routineIds) {
  return storage.setItem(STORAGE_KEYS.widgetRoutineIds, JSON.stringify(routineIds));
}

export async function saveWidgetRoutineId(storage, widgetId, routineId) {
  const routineIds = await readWidgetRoutineIds(storage);
  await writeWidgetRoutineIds(storage, { ...routineIds, [widgetId]: routineId });
}

export async function removeWidgetRoutineId(storage, widgetId) {
  const routineIds = await readWidgetRoutineIds(storage);
  delete routineIds[widgetId];
  await writeWidgetRoutineIds(storage, routineIds);
}
