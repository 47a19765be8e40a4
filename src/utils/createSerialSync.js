import { logError } from './logError';

/**
 * Returns `requestSync`, which runs the async function `sync` one call at a time. Requests made
 * during a call collapse into one further call, so `sync` must read the current state itself.
 * A rejection is logged under `operation`; the next request is the retry.
 */
export function createSerialSync(operation, sync) {
  let isRunning = false;
  let isRequested = false;

  return async function requestSync() {
    isRequested = true;
    if (isRunning) return;

    isRunning = true;
    while (isRequested) {
      isRequested = false;
      try {
        await sync();
      } catch (error) {
        logError(operation, error);
      }
    }
    isRunning = false;
  };
}
