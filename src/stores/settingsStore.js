import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../domain/defaults';

export function createSettingsStore() {
  return createStore((set) => ({
    settings: DEFAULT_SETTINGS,

    updateSettings: (changes) => set((state) => ({ settings: { ...state.settings, ...changes } })),
  }));
}
