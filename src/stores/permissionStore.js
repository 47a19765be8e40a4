import { createStore } from 'zustand/vanilla';

import { logError } from '../utils/logError';

export function createPermissionStore({ notifier, links }) {
  return createStore((set, get) => {
    async function updatePermission(operation, readPermission) {
      try {
        set({ permission: await readPermission() });
      } catch (error) {
        logError(operation, error);
      }
      return get().permission;
    }

    return {
      /** Notification permission: 'unknown' until read, then 'undetermined', 'granted' or 'denied'. */
      permission: 'unknown',

      refreshPermission: () => updatePermission('getPermission', notifier.getPermission),

      requestPermission: () => updatePermission('requestPermission', notifier.requestPermission),

      openSystemSettings: () =>
        links.openSystemSettings().catch((error) => logError('openSystemSettings', error)),

      /** Shows the system prompt while it is available, and the system settings after that. */
      managePermission() {
        const { permission, openSystemSettings, requestPermission } = get();
        const isDecided = permission === 'granted' || permission === 'denied';
        return isDecided ? openSystemSettings() : requestPermission();
      },
    };
  });
}
