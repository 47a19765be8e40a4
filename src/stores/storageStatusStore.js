import { createStore } from 'zustand/vanilla';

export function createStorageStatusStore() {
  return createStore((set) => ({
    hasWriteError: false,
    hasCorruptValue: false,

    setWriteError: (hasWriteError) => set({ hasWriteError }),
    reportCorruptValue: () => set({ hasCorruptValue: true }),
    acknowledgeCorruptValue: () => set({ hasCorruptValue: false }),
  }));
}
