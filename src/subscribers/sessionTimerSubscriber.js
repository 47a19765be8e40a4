import { getNextTimeoutMs } from '../domain/session';
import { MS_PER_HOUR } from '../domain/time';
import { combineCleanups } from '../utils/combineCleanups';

/** Keeps one timeout armed for the active session's next boundary, whichever screen is open. */
export function startSessionTimerSubscriber(stores, { clock }) {
  let timeoutId = null;

  function armTimeout() {
    clearTimeout(timeoutId);
    const { activeSession } = stores.session.getState();
    // Advancing in the background would cancel the boundary's notification just before it fires.
    if (!activeSession || !stores.device.getState().isForeground) return;

    // The cap keeps the delay within setTimeout's 32-bit range after a large clock change.
    const delayMs = Math.min(getNextTimeoutMs(activeSession) - clock.getNowMs(), MS_PER_HOUR);
    timeoutId = setTimeout(handleTimeout, delayMs);
  }

  function handleTimeout() {
    stores.session.getState().advanceSession();
    armTimeout();
  }

  armTimeout();
  return combineCleanups([
    stores.session.subscribe(armTimeout),
    stores.device.subscribe(armTimeout),
    () => clearTimeout(timeoutId),
  ]);
}
