import { logError } from '../utils/logError';

const RETRY_DELAY_MS = 3000;

/**
 * Runs storage writes one at a time, in order. A task that rejects is repeated until it succeeds
 * and holds back later tasks meanwhile, so every task must be idempotent.
 */
export function createWriteQueue(onErrorStateChange) {
  let lastTaskPromise = Promise.resolve();
  let retryTimeoutId = null;

  function waitForRetry() {
    return new Promise((resolve) => {
      retryTimeoutId = setTimeout(resolve, RETRY_DELAY_MS);
    });
  }

  async function runUntilSuccessful(task) {
    try {
      await task();
      onErrorStateChange(false);
    } catch (error) {
      logError('Storage write', error);
      onErrorStateChange(true);
      await waitForRetry();
      await runUntilSuccessful(task);
    }
  }

  /** Resolves when `task` has succeeded. Never rejects. */
  function enqueueTask(task) {
    lastTaskPromise = lastTaskPromise.then(() => runUntilSuccessful(task));
    return lastTaskPromise;
  }

  /** Resolves when every task that is queued now has succeeded. */
  function waitForWrites() {
    return lastTaskPromise;
  }

  function cancelRetry() {
    clearTimeout(retryTimeoutId);
  }

  return { enqueueTask, waitForWrites, cancelRetry };
}
