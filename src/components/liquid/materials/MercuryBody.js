import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import {
  formatPercentY,
  SCENE_BOTTOM,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  SURFACE_AMPLITUDE,
  traceArea,
} from '../scene/geometry';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createEvenKeyframes, createLoop, createOscillationLoop } from '../scene/loops';
import { getMercurySurfaceY, MERCURY_REFLECTION_WIDTH } from './surfaces';

const SURFACE_BOTTOM = 40;
// Shows the level until the rim texture is decoded.
const SURFACE_PATH = traceArea((x) => getMercurySurfaceY(x) + 1, SURFACE_BOTTOM, { step: 2 });

// The surface rises by each of these scene units in turn: a wobble that builds and then decays.
const WOBBLE_HEIGHTS = [2, 3, 0, 4.5, 0, 4, 0.5, 3.4, 1.2, 2.6, 2];
const WOBBLE_KEYFRAMES = createEvenKeyframes(
  WOBBLE_HEIGHTS.map((height) => ({
    transform: [{ translateY: formatPercentY(-height) }, { scaleX: 1.018 - 0.004 * height }],
  })),
);
const WOBBLE_LOOP = {
  ...createLoop(WOBBLE_KEYFRAMES, 8000),
  animationTimingFunction: 'ease-in-out',
};

const REFLECTION_DRIFT_LOOP = createOscillationLoop(
  { transform: [{ translateX: '0%' }] },
  { transform: [{ translateX: `${100 * (SCENE_WIDTH / MERCURY_REFLECTION_WIDTH - 1)}%` }] },
  36000,
  0.1,
);
const REFLECTION_STRETCH_LOOP = createOscillationLoop(
  { transform: [{ scaleY: 1 }] },
  { transform: [{ scaleY: 1.07 }] },
  9600,
);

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
            right={MERCURY_REFLECTION_WIDTH}

            loop={REFLECTION_DRIFT_LOOP}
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
