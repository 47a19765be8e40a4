export const STORAGE_KEYS = {
  activeSession: 'activeSession',
  entitlement: 'entitlement',
  routines: 'routines',
  schedules: 'schedules',
  schemaVersion: 'schemaVersion',
  settings: 'settings',
  steps: 'steps',
  widgetRoutineIds: 'widgetRoutineIds',
  widgetSnapshot: 'widgetSnapshot',
};

// Android cannot read a value over 2 MiB, so ended sessions are stored under one key per month.
const MONTH_KEY_PREFIX = 'sessions:';

/** Returns "sessions:YYYY-MM" for the UTC month in which `session` started. */
export function getMonthKey(session) {
  return MONTH_KEY_PREFIX + session.startedAt.slice(0, 'YYYY-MM'.length);
}

/** Returns the month keys among `keys`, newest first. */
export function selectMonthKeys(keys) {
  return keys
    .filter((key) => key.startsWith(MONTH_KEY_PREFIX))
    .sort()
    .reverse();
}
