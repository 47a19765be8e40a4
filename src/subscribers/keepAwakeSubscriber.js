import { createSerialSync } from '../utils/createSerialSync';
import { combineCleanups } from '../utils/combineCleanups';

/** Keeps the screen on while a session is active. */
export function startKeepAwakeSubscriber(stores, { keepAwake }) {
  let isLockHeld = false;

  const syncKeepAwake = createSerialSync('syncKeepAwake', async () => {
    const isLockRequired =
      stores.session.getState().activeSession !== null && stores.device.getState().isForeground;
    if (isLockRequired === isLockHeld) return;

    if (isLockRequired) await keepAwake.acquireLock();
    else await keepAwake.releaseLock();
    isLockHeld = isLockRequired;
  });

  syncKeepAwake();
  return combineCleanups([
    stores.session.subscribe(syncKeepAwake),
    stores.device.subscribe(syncKeepAwake),
  ]);
}
