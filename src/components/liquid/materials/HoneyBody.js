import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import { Bubble } from '../scene/Bubble';
import {
  formatPercentX,
  formatPercentY,
  SCENE_BOTTOM,
  SCENE_HEIGHT,
  SURFACE_AMPLITUDE,
  traceArea,
  traceCurve,
  traceTaperedStroke,
} from '../scene/geometry';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createOscillationLoop } from '../scene/loops';
import { getHoneyFarEdgeY, getHoneyNearEdgeY } from './surfaces';

const SURFACE_BOTTOM = 70;
// Shows the level until the rim texture is decoded.
const SURFACE_PATH = traceArea((x) => getHoneyFarEdgeY(x) + 1, SURFACE_BOTTOM);
const NEAR_EDGE_PATH = traceCurve(getHoneyNearEdgeY);
const GLOSS_PATH = [
  { left: 26, right: 160, thickness: 3.2 },
  { left: 168, right: 192, thickness: 2.6 },
  { left: 322, right: 376, thickness: 2.6 },
]
  .map((stroke) => traceTaperedStroke((x) => getHoneyNearEdgeY(x) + 12, stroke))
  .join('');

const SWELL_LOOP = createOscillationLoop(
  { transform: [{ translateY: '-0.35%' }, { scaleX: 1 }] },
  { transform: [{ translateY: '0.1%' }, { scaleX: 1.02 }] },
  9000,
);
const FOLD_LOOP = createOscillationLoop(
  { transform: [{ translateY: '0%' }, { scaleX: 1 }] },
  { transform: [{ translateY: '4.5%' }, { scaleX: 1.14 }] },
  26000,
);
const BUBBLE_LOOP = createOscillationLoop(
  { transform: [{ translateY: 0 }] },
  { transform: [{ translateY: -18 }] },
  38000,
);

const BUBBLES = [
  { x: 58, y: 118, diameter: 7 },
  { x: 296, y: 136, diameter: 13 },
  { x: 322, y: 168, diameter: 5 },
  { x: 44, y: 236, diameter: 17 },
  { x: 76, y: 272, diameter: 6 },
  { x: 236, y: 322, diameter: 6 },
  { x: 344, y: 420, diameter: 10 },
  { x: 130, y: 508, diameter: 5 },
  { x: 36, y: 612, diameter: 9 },
  { x: 300, y: 690, diameter: 16 },
  { x: 276, y: 730, diameter: 6 },
  { x: 104, y: 862, diameter: 11 },
].map(({ x, y, diameter }) => ({ left: formatPercentX(x), top: formatPercentY(y), diameter }));

export function HoneyBody({ palette, colorScheme }) {
  const { depthGradient, highlight } = palette;
  return (
    <Layer top={0} bottom={SCENE_HEIGHT} loop={SWELL_LOOP}>
      <SvgLayer top={-SURFACE_AMPLITUDE} bottom={SURFACE_BOTTOM}>
        <Path d={SURFACE_PATH} fill={depthGradient[0]} />
      </SvgLayer>
      <DepthLayer top={SURFACE_AMPLITUDE} colors={depthGradient}>
        <TextureLayer
          top={-30}
          bottom={SCENE_BOTTOM}
          loop={FOLD_LOOP}
          source={TEXTURES.honeyFolds[colorScheme]}
        />
        <Layer top={0} bottom={SCENE_HEIGHT} loop={BUBBLE_LOOP}>
          {BUBBLES.map((bubble) => (
            <Bubble key={bubble.top} {...bubble} palette={palette} />
          ))}
        </Layer>
      </DepthLayer>
      <TextureLayer
        top={-SURFACE_AMPLITUDE}
        bottom={SCENE_BOTTOM}
        source={TEXTURES.honeyRim[colorScheme]}
      />
      <SvgLayer top={-SURFACE_AMPLITUDE} bottom={SURFACE_BOTTOM}>
        <Path d={NEAR_EDGE_PATH} fill="none" stroke={highlight} strokeOpacity={0.6} />
        <Path d={GLOSS_PATH} fill={highlight} fillOpacity={0.9} />
      </SvgLayer>
    </Layer>
  );
}
