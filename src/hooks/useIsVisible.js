import { useIsFocused } from '@react-navigation/native';

import { useDeviceStore } from './useAppContext';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible() {
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore((state) => state.isForeground);
  return isFocused && isForeground;
}
