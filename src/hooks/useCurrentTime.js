import { useDeviceStore, useServices } from './useAppContext';

/** Returns the current time, and re-renders the caller after each foreground and clock jump. */
export function useCurrentTime() {
  useDeviceStore((state) => state.clockRevision);
  return useServices().clock.getNowMs();
}
