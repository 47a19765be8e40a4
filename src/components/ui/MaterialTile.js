import { Image } from 'react-native';

import { TILE_IMAGES } from '../../assets/tiles';
import { useTheme } from '../../hooks/useTheme';

export default function MaterialTile({ materialId, size = 52, style }) {
  const { colorScheme, radius } = useTheme();
  return (
    <Image
      aria-hidden
      source={TILE_IMAGES[colorScheme][materialId]}
      style={[{ width: size, height: size, borderRadius: radius.inset }, style]}
    />
  );
}
