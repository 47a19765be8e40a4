/** Writes a handled error to the device log. `operation` names the call that failed. */
export function logError(operation, error) {
  console.warn(`${operation} failed:`, error);
}
