import { Image, StyleSheet, View } from 'react-native';

import { MATERIAL_IDS, MATERIAL_NAMES } from '../../domain/catalog';
import { useIsPro } from '../../hooks/useAppContext';
import { useProGate } from '../../hooks/useProGate';
import { useStyles } from '../../hooks/useStyles';
import Badge from './Badge';
import FixedText from './FixedText';
import Touchable from './Touchable';

/** One picture per material. A choice that `canSelect(isPro, id)` refuses opens Paywall first. */
export default function TilePicker({
  label,
  images,
  aspectRatio,
  selectedId,
  canSelect,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  const isPro = useIsPro();
  const runGatedAction = useProGate();

  function renderOption(id) {
    const isSelected = id === selectedId;
    const isLocked = !isSelected && !canSelect(isPro, id);
    return (
      <Touchable
        key={id}
        role="radio"
        aria-label={isLocked ? `${MATERIAL_NAMES[id]}, Pro` : MATERIAL_NAMES[id]}
        aria-checked={isSelected}
        onPress={() => runGatedAction(!isLocked, () => onSelect(id))}
        style={styles.option}
      >
        <View style={[styles.frame, isSelected && styles.selectedFrame, { aspectRatio }]}>
          <Image aria-hidden source={images[id]} style={styles.image} />
          {isLocked && <Badge label="Pro" style={styles.badge} />}
        </View>
        <FixedText variant="caption" color={isSelected ? 'link' : 'text'} align="center">
          {MATERIAL_NAMES[id]}
        </FixedText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {MATERIAL_IDS.map(renderOption)}
    </View>
  );
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    picker: { flexDirection: 'row', gap: 8 },
    option: { flex: 1, gap: 6 },
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    selectedFrame: { borderWidth: 2.5, borderColor: colors.link },
    image: { width: '100%', height: '100%' },
    badge: { position: 'absolute', right: 4, bottom: 4, paddingVertical: 2 },
  });
}
