import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_MATERIALS, LIGHT_MATERIALS } from './materials';
import { FONTS, TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  fonts: FONTS,
  typography: TYPOGRAPHY,
  radius: { inset: 10, control: 13, card: 15, sheet: 30, round: 999 },
  spacing: { page: 20, gap: 14 },
  touchTarget: 44,
  maxContentWidth: 560,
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
