import { STORAGE_KEYS } from '../domain/storageKeys';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { createDebouncedTask } from '../utils/createDebouncedTask';
import { createSerialSync } from '../utils/createSerialSync';
import { readWidgetRoutineIds } from '../widgets/widgetStorage';

const SYNC_DELAY_MS = 500;

/** Keeps the widgets and their stored snapshot equal to the routines. Returns a cleanup function. */
export function startWidgetSubscriber(stores, { storage, widgets }) {
  let syncedSnapshotJson = null;

  async function syncWidgets() {
    const snapshot = buildWidgetSnapshot(stores.routines.getState());
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson === syncedSnapshotJson) return;

    syncedSnapshotJson = null;
    await stores.repository.writeValue(STORAGE_KEYS.widgetSnapshot, snapshot);
    await widgets.updateWidgets(snapshot, await readWidgetRoutineIds(storage));
    syncedSnapshotJson = snapshotJson;
  }

  const requestSync = createSerialSync('syncWidgets', syncWidgets);
  const debouncedSync = createDebouncedTask(requestSync, SYNC_DELAY_MS);
  const unsubscribeFromRoutines = stores.routines.subscribe(debouncedSync.schedule);
  const unsubscribeFromDevice = stores.device.subscribe((state, previousState) => {
    if (state.isForeground || !previousState.isForeground) return;
    // Timers stop in the background. Syncing here also retries a sync that was rejected.
    debouncedSync.cancel();
    requestSync();
  });
  requestSync();

  return () => {
    unsubscribeFromRoutines();
    unsubscribeFromDevice();
    debouncedSync.cancel();
  };
}
