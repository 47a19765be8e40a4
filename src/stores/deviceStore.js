import { createStore } from 'zustand/vanilla';

export function createDeviceStore({ locale }) {
  return createStore((set) => ({
    /** False until the app state subscriber has applied the timeouts that precede the launch. */
    isForeground: false,
    /** Increments whenever timers and animations may no longer match the wall clock. */
    clockRevision: 0,
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
    // `uses24HourClock` and `firstWeekday`.
    ...locale.getPreferences(),

    enterForeground: () =>
      set((state) => ({
        isForeground: true,
        clockRevision: state.clockRevision + 1,
        ...locale.getPreferences(),
      })),
    enterBackground: () => set({ isForeground: false }),
    reportClockJump: () => set((state) => ({ clockRevision: state.clockRevision + 1 })),
  }));
}
