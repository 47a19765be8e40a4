import { DEFAULT_SETTINGS } from '../domain/defaults';
import { EMPTY_COLLECTIONS } from '../domain/routineBundles';
import { STORAGE_KEYS } from '../domain/storageKeys';
import { logError } from '../utils/logError';

function seedFirstLaunchData(stores) {
  stores.routines.setState(EMPTY_COLLECTIONS);
  stores.routines.getState().restoreStarterRoutines();
  stores.repository.saveCollections(stores.routines.getState());

  const settings = { ...DEFAULT_SETTINGS, templatesSeeded: true };
  stores.settings.setState({ settings });
  return stores.repository.writeValue(STORAGE_KEYS.settings, settings);
}

/** Rejects, with nothing seeded or overwritten, when a read fails or the data is too new. */
export async function hydrateStores(stores) {
  const data = await stores.repository.loadLaunchData();
  stores.routines.setState(data.collections);
  stores.settings.setState({ settings: data.settings });
  stores.entitlement.setState({ entitlement: data.entitlement });
  stores.session.setState({ activeSession: data.activeSession });
  if (data.isFirstLaunch) seedFirstLaunchData(stores);
}

/** Returns to the first-launch state. The entitlement stays. */
export async function deleteAllData(stores, { files }) {
  stores.toast.getState().dismissToast();
  stores.repository.removeUserData();
  files.deleteSharedFiles().catch((error) => logError('deleteSharedFiles', error));
  stores.session.setState(stores.session.getInitialState());
  stores.history.getState().clearHistory();
  await seedFirstLaunchData(stores);
  stores.toast.getState().showToast({ message: 'All data deleted' });
}
