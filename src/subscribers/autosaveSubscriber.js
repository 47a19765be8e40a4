import { STORAGE_KEYS } from '../domain/storageKeys';
import { selectSavedCollections } from '../stores/routineStore';
import { createDebouncedTask } from '../utils/createDebouncedTask';
import { combineCleanups } from '../utils/combineCleanups';

const AUTOSAVE_DELAY_MS = 500;

/** Saves edits after a pause, and at once when Editor closes or the app leaves the foreground. */
export function startAutosaveSubscriber(stores) {
  const routineSave = createDebouncedTask(() => {
    stores.repository.saveCollections(selectSavedCollections(stores.routines.getState()));
  }, AUTOSAVE_DELAY_MS);
  const settingsSave = createDebouncedTask(() => {
    stores.repository.writeValue(STORAGE_KEYS.settings, stores.settings.getState().settings);
  }, AUTOSAVE_DELAY_MS);

  function flushSaves() {
    routineSave.flush();
    settingsSave.flush();
  }

  return combineCleanups([
    stores.routines.subscribe((state, previousState) => {
      routineSave.schedule();
      if (state.editorCloseCount !== previousState.editorCloseCount) routineSave.flush();
    }),
    stores.settings.subscribe(settingsSave.schedule),
    stores.device.subscribe(({ isForeground }) => {
      if (!isForeground) flushSaves();
    }),
    flushSaves,
  ]);
}
