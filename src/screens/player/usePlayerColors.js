import { useTheme } from '../../hooks/useTheme';

/** Returns the colors of text and translucent controls that are drawn over a material. */
export function usePlayerColors(materialId) {
  const { colors, materials } = useTheme();
  const { text, background } = materials[materialId];
  return {
    text,
    background,
    textStyle: { color: text },
    controlStyle: {
      backgroundColor: colors.overlayControl,
      borderColor: colors.overlayBorder,
      borderWidth: 1,
    },
  };
}
