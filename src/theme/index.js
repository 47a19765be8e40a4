import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_MATERIALS, LIGHT_MATERIALS } from './materials';
import { FONTS, TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  fonts: FONTS,
  typography: TYPOGRAPHY,
  radius: { inset: 10, control: 13, card: 15, sheet: 30, round: 999 },
  spacing: { page: 20, gap: 14 },
  touchTarget: 44,
  /** Two items at opposite ends. The second wraps below the first when space is short. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
  /** Text in headers, bars and round controls cannot scroll, so it grows less than content. */
  maxFontScale: { content: 2, fixed: 1.3 },
  /** Keeps content at a readable width on tablets and foldables. */
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
};

export const LIGHT_THEME = {
  ...SHARED_TOKENS,
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  materials: LIGHT_MATERIALS,
  shadows: {
    card: '0 2px 10px rgba(13, 60, 48, 0.09)',
    glow: '0 4px 12px rgba(39, 207, 160, 0.35)',
    floating: '0 6px 18px rgba(4, 38, 30, 0.2)',
  },
};

export const DARK_THEME = {
  ...SHARED_TOKENS,
  colorScheme: 'dark',
  colors: DARK_COLORS,
  materials: DARK_MATERIALS,
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.2)',
    glow: '0 4px 12px rgba(39, 207, 160, 0.16)',
    floating: '0 6px 18px rgba(0, 0, 0, 0.4)',
  },
};
