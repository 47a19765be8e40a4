import { combineCleanups } from '../utils/combineCleanups';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10000;
const SCREEN_READER_DURATION_MS = 30000;

/** Dismisses each toast after its duration. */
export function startToastSubscriber(stores, { clock }) {
  const { dismissToast } = stores.toast.getState();
  let timeoutId = null;
  let expiryMs = null;

  function getDurationMs(toast) {
    if (!toast.onAction) return MESSAGE_DURATION_MS;
    if (stores.device.getState().isScreenReaderEnabled) return SCREEN_READER_DURATION_MS;
    return toast.durationMs ?? ACTION_DURATION_MS;
  }

  function armTimeout() {
    clearTimeout(timeoutId);
    if (expiryMs !== null) timeoutId = setTimeout(dismissToast, expiryMs - clock.getNowMs());
  }

  return combineCleanups([
    stores.toast.subscribe(({ toast }) => {
      expiryMs = toast ? clock.getNowMs() + getDurationMs(toast) : null;
      armTimeout();
    }),
    // Timers stop during suspension, so an undo would otherwise still be on offer hours later.
    stores.device.subscribe(armTimeout),
    () => clearTimeout(timeoutId),
  ]);
}
