import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ stores, services }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

/** For event handlers, which read state and call actions without subscribing. */
export function useStores() {
  return useContext(AppContext).stores;
}

export const useBackupStore = (selector) => useStore(useStores().backup, selector);
export const useDeviceStore = (selector) => useStore(useStores().device, selector);
export const useEntitlementStore = (selector) => useStore(useStores().entitlement, selector);
export const useHistoryStore = (selector) => useStore(useStores().history, selector);
export const usePermissionStore = (selector) => useStore(useStores().permission, selector);
export const useRoutineStore = (selector) => useStore(useStores().routines, selector);
export const useSessionStore = (selector) => useStore(useStores().session, selector);
export const useSettingsStore = (selector) => useStore(useStores().settings, selector);
export const useStorageStatusStore = (selector) => useStore(useStores().storageStatus, selector);
export const useToastStore = (selector) => useStore(useStores().toast, selector);

export const useIsPro = () => useEntitlementStore((state) => state.entitlement.isPro);
