import { Image, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import {
  formatPercentX,
  formatPercentY,
  SCENE_BOTTOM,
  SCENE_HEIGHT,
  SURFACE_AMPLITUDE,
  traceArea,
} from '../scene/geometry';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createOscillationLoop, createScrollLoop } from '../scene/loops';
import { LoopView } from '../scene/LoopView';
import { getMercurySurfaceY, MERCURY_TILE_WIDTH } from './surfaces';

const SURFACE_BOTTOM = 40;
const SURFACE_PATH = traceArea((x) => getMercurySurfaceY(x) + 1, SURFACE_BOTTOM, { step: 2 });

const WOBBLE_LOOP = createOscillationLoop(
  { transform: [{ translateY: '0%' }, { scaleX: 1.012 }] },
  { transform: [{ translateY: '-0.3%' }, { scaleX: 1 }] },
  1900,
);
const REFLECTION_SCROLL_LOOP = createScrollLoop('right', 48000);
const REFLECTION_STRETCH_LOOP = createOscillationLoop(
  { transform: [{ scaleY: 1 }] },
  { transform: [{ scaleY: 1.07 }] },
  7600,
);

const BEADS = [
  { x: 44, y: -46, diameter: 22, travel: 12, durationMs: 5200 },
  { x: 76, y: -72, diameter: 10, travel: -10, durationMs: 4100 },
  { x: 312, y: -34, diameter: 13, travel: 34, durationMs: 8300 },
  { x: 338, y: -84, diameter: 25, travel: 14, durationMs: 6400 },
].map(({ x, y, diameter, travel, durationMs }) => ({
  frame: { left: formatPercentX(x), top: formatPercentY(y), width: diameter, height: diameter },
  loop: createOscillationLoop(
    { transform: [{ translateY: 0 }, { scaleY: 1 }] },
    { transform: [{ translateY: travel }, { scaleY: 0.92 }] },
    durationMs,
  ),
}));

export function MercuryResidue({ colorScheme }) {
  return BEADS.map(({ frame, loop }) => (
    <LoopView key={frame.left} loop={loop} style={[styles.bead, frame]}>
      <Image source={TEXTURES.mercuryBead[colorScheme]} fadeDuration={0} style={styles.beadImage} />
    </LoopView>
  ));
}

export function MercuryBody({ palette, colorScheme }) {
  return (
    <Layer top={0} bottom={SCENE_HEIGHT} loop={WOBBLE_LOOP}>
      <SvgLayer top={-SURFACE_AMPLITUDE} bottom={SURFACE_BOTTOM}>
        <Path d={SURFACE_PATH} fill={palette.gradient[0]} />
      </SvgLayer>
      <DepthLayer top={SURFACE_AMPLITUDE} colors={palette.gradient}>
        <Layer top={0} bottom={SCENE_HEIGHT} loop={REFLECTION_STRETCH_LOOP}>
          <TextureLayer
            top={0}
            bottom={SCENE_BOTTOM}
            right={2 * MERCURY_TILE_WIDTH}
            tileCount={2}
            loop={REFLECTION_SCROLL_LOOP}
            source={TEXTURES.mercuryReflection[colorScheme]}
          />
        </Layer>
      </DepthLayer>
      <TextureLayer
        top={-SURFACE_AMPLITUDE}
        bottom={SCENE_BOTTOM}
        source={TEXTURES.mercuryRim[colorScheme]}
      />
    </Layer>
  );
}

const styles = StyleSheet.create({
  bead: { position: 'absolute' },
  beadImage: { width: '100%', height: '100%' },
});
