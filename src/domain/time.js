export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const SECONDS_PER_HOUR = SECONDS_PER_MINUTE * MINUTES_PER_HOUR;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MS_PER_HOUR = SECONDS_PER_HOUR * MS_PER_SECOND;

/** Returns the stored form of an instant: ISO 8601 in UTC, with milliseconds. */
export function formatTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

export function parseTimestamp(timestamp) {
  return Date.parse(timestamp);
}
