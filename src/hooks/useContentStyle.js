import { useBottomInset } from './useBottomInset';
import { useTheme } from './useTheme';

/** Lets the last row scroll clear of a toast. */
const TOAST_CLEARANCE = 76;

/** Returns the content container style of a screen's scroll view. */
export function useContentStyle() {
  const { spacing, column } = useTheme();
  return {
    ...column,
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: 6,
    paddingBottom: useBottomInset() + TOAST_CLEARANCE,
  };
}
