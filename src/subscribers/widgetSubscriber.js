import { STORAGE_KEYS } from '../domain/storageKeys';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { selectSavedCollections } from '../stores/routineStore';
import { combineCleanups } from '../utils/combineCleanups';
import { createDebouncedTask } from '../utils/createDebouncedTask';
import { createSerialSync } from '../utils/createSerialSync';
import { readWidgetRoutineIds } from '../widgets/widgetStorage';

const SYNC_DELAY_MS = 500;

/** Keeps the widgets and their stored snapshot equal to the saved routines. */
export function startWidgetSubscriber(stores, { storage, widgets }) {
  let syncedSnapshotJson = null;

  async function syncWidgets() {
    const snapshot = buildWidgetSnapshot(selectSavedCollections(stores.routines.getState()));
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson === syncedSnapshotJson) return;

    syncedSnapshotJson = null;
    await stores.repository.writeValue(STORAGE_KEYS.widgetSnapshot, snapshot);
    await widgets.updateWidgets(snapshot, await readWidgetRoutineIds(storage));
    syncedSnapshotJson = snapshotJson;
  }

  const requestSync = createSerialSync('syncWidgets', syncWidgets);
  const debouncedSync = createDebouncedTask(requestSync, SYNC_DELAY_MS);

  function handleDeviceChange({ isForeground }) {
    // Timers stop in the background. Syncing here also retries a sync that was rejected.
    if (!isForeground) requestSync();
  }

  requestSync();
  return combineCleanups([
    stores.routines.subscribe(debouncedSync.schedule),
    stores.device.subscribe(handleDeviceChange),
    debouncedSync.cancel,
  ]);
}
