import { createRepository } from '../storage/repository';
import { createBackupStore } from './backupStore';
import { createDeviceStore } from './deviceStore';
import { createEntitlementStore } from './entitlementStore';
import { createHistoryStore } from './historyStore';
import { createPermissionStore } from './permissionStore';
import { createRoutineStore } from './routineStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createStorageStatusStore } from './storageStatusStore';
import { createToastStore } from './toastStore';

/** Creates empty stores, in dependency order. Fill them with hydrateStores. */
export function createStores(services) {
  const stores = {
    device: createDeviceStore(services),
    permission: createPermissionStore(services),
    settings: createSettingsStore(),
    storageStatus: createStorageStatusStore(),
    toast: createToastStore(),
  };
  stores.repository = createRepository(services.storage, {
    onWriteErrorChange: stores.storageStatus.getState().setWriteError,
    onCorruptValue: stores.storageStatus.getState().reportCorruptValue,
  });
  stores.entitlement = createEntitlementStore(stores, services);
  stores.routines = createRoutineStore(stores, services);
  stores.history = createHistoryStore(stores);
  stores.session = createSessionStore(stores, services);
  stores.backup = createBackupStore(stores, services);
  return stores;
}
