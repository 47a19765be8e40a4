import { useMemo } from 'react';

import { useTheme } from './useTheme';

/** Returns `createStyles(theme)` for the current color scheme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
