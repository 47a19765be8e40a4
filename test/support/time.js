import { act } from '@testing-library/react-native';

/** The delay after the last edit before it reaches storage, notifications and widgets. */
export const EDIT_DEBOUNCE_MS = 500;

/** Long enough for the write queue to retry a rejected write. */
export const RETRY_TIMEOUT_MS = 10000;

/** Moves the clock, runs the timers that become due, and settles their promises. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function flushPromises() {
  return advanceTime(0);
}

/** Moves the clock without running any timer, as suspension or a clock change does. */
export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export async function setForeground(services, isForeground) {
  await act(async () => services.appState.setForeground(isForeground));
  await flushPromises();
}

export async function suspendApp(services, durationMs) {
  await setForeground(services, false);
  shiftClock(durationMs);
  await setForeground(services, true);
}
