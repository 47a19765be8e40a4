import { Image, StyleSheet } from 'react-native';

import { TEXTURES } from '../../../assets/textures';
import { formatPercentX, formatPercentY } from '../scene/geometry';
import { createOscillationLoop } from '../scene/loops';
import { LoopView } from '../scene/LoopView';

// `x` and `y` are in scene units; `diameter` and `travel` are in points.
const BEADS = [
  { x: 44, y: -46, diameter: 22, travel: 12, durationMs: 7200 },
  { x: 76, y: -72, diameter: 10, travel: -10, durationMs: 6100 },
  { x: 312, y: -34, diameter: 13, travel: 34, durationMs: 11300 },
  { x: 338, y: -84, diameter: 25, travel: 14, durationMs: 8900 },
].map(({ x, y, diameter, travel, durationMs }) => ({
  frame: { left: formatPercentX(x), top: formatPercentY(y), width: diameter, height: diameter },
  loop: createOscillationLoop(
    { transform: [{ translateY: 0 }, { scaleY: 1 }] },
    { transform: [{ translateY: travel }, { scaleY: 0.92 }] },
    durationMs,
  ),
}));

/** The beads that float above the mercury. */
export function MercuryResidue({ colorScheme }) {
  return BEADS.map(({ frame, loop }) => (
    <LoopView key={frame.left} loop={loop} style={[styles.bead, frame]}>
      <Image source={TEXTURES.mercuryBead[colorScheme]} fadeDuration={0} style={styles.beadImage} />
    </LoopView>
  ));
}

const styles = StyleSheet.create({
  bead: { position: 'absolute' },
  beadImage: { width: '100%', height: '100%' },
});
