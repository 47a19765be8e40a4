import { TILE_IMAGES } from '../../assets/tiles';
import { canSelectMaterial } from '../../domain/access';
import { useTheme } from '../../hooks/useTheme';
import TilePicker from './TilePicker';

export default function MaterialPicker({ selectedId, onSelect }) {
  const { colorScheme } = useTheme();
  return (
    <TilePicker
      label="Material"
      images={TILE_IMAGES[colorScheme]}
      aspectRatio={1.15}
      selectedId={selectedId}
      canSelect={canSelectMaterial}
      onSelect={onSelect}
    />
  );
}
