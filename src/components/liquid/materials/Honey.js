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
import { GradientPath } from '../scene/GradientPath';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createFadingLoop, createOscillationLoop } from '../scene/loops';
import { getHoneyFarEdgeY, getHoneyNearEdgeY } from './surfaces';

const SURFACE_BOTTOM = 70;
const SURFACE_PATH = traceArea((x) => getHoneyFarEdgeY(x) + 1, SURFACE_BOTTOM);
const NEAR_EDGE_PATH = traceCurve(getHoneyNearEdgeY);
const GLOSS_PATH = [
  { left: 26, right: 160, thickness: 4.5 },
  { left: 168, right: 192, thickness: 3 },
  { left: 322, right: 376, thickness: 3 },
]
  .map((stroke) => traceTaperedStroke((x) => getHoneyNearEdgeY(x) + 12, stroke))
  .join('');

const SWELL_LOOP = createOscillationLoop(
  { transform: [{ translateY: '0%' }] },
  { transform: [{ translateY: '0.6%' }] },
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
  [58, 118, 7],
  [296, 136, 13],
  [322, 168, 5],
  [44, 236, 17],
  [76, 272, 6],
  [236, 322, 6],
  [344, 420, 10],
  [130, 508, 5],
  [36, 612, 9],
  [300, 690, 16],
  [276, 730, 6],
  [104, 862, 11],
].map(([x, y, diameter]) => ({ left: formatPercentX(x), top: formatPercentY(y), diameter }));

/** The drip's bulb is at `bulbY` when static. It slides from far above to under the surface. */
function createDrip({ x, radius, length, bulbY, durationMs, phase }) {
  const top = bulbY - length;
  const bottom = bulbY + 2 * radius;
  const createTransform = (y) => [{ translateY: `${(100 * (y - bulbY)) / (bottom - top)}%` }];
  const traceSide = (side) => [
    `${x + 0.3 * radius * side} ${bulbY - 3 * radius}`,
    `${x + radius * side} ${bulbY - 3 * radius}`,
  ];
  return {
    layer: {
      left: x - radius - 1,
      right: x + radius + 1,
      top,
      bottom,
      loop: createFadingLoop(createTransform(-190), createTransform(80), durationMs, phase),
    },
    bodyPath: [
      `M${x - 0.25 * radius} ${top}`,
      `C${traceSide(-1).join(' ')} ${x - radius} ${bulbY}`,
      `a${radius} ${1.25 * radius} 0 0 0 ${2 * radius} 0`,
      `C${traceSide(1).reverse().join(' ')} ${x + 0.25 * radius} ${top}Z`,
    ].join(''),
    glossPath: `M${x - 0.4 * radius} ${bulbY - radius}q${-0.3 * radius} ${radius} 0 ${1.5 * radius}`,
  };
}

const DRIPS = [
  { x: 19, radius: 7, length: 210, bulbY: -44, durationMs: 23000, phase: 0.55 },
  { x: 46, radius: 5, length: 120, bulbY: -20, durationMs: 31000, phase: 0.25 },
  { x: 349, radius: 5.5, length: 140, bulbY: -26, durationMs: 27000, phase: 0.6 },
  { x: 379, radius: 8, length: 250, bulbY: -62, durationMs: 19000, phase: 0.3 },
].map(createDrip);

export function HoneyResidue({ palette }) {
  const [surfaceColor, middleColor] = palette.gradient;
  return (
    <>
      <SvgLayer top={-150} bottom={SURFACE_AMPLITUDE}>
        <GradientPath
          d="M0 -150H400V25H0Z"
          stops={[
            [0, surfaceColor, 0],
            [0.55, surfaceColor, 0.08],
            [1, surfaceColor, 0.32],
          ]}
        />
      </SvgLayer>
      {DRIPS.map(({ layer, bodyPath, glossPath }) => (
        <SvgLayer key={layer.left} {...layer}>
          <GradientPath
            d={bodyPath}
            stops={[
              [0, surfaceColor, 0],
              [0.6, surfaceColor, 0.7],
              [0.9, surfaceColor, 1],
              [1, middleColor, 1],
            ]}
          />
          <Path
            d={glossPath}
            fill="none"
            stroke={palette.highlight}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </SvgLayer>
      ))}
    </>
  );
}

export function HoneyBody({ palette, colorScheme }) {
  const { gradient, highlight } = palette;
  return (
    <Layer top={0} bottom={SCENE_HEIGHT} loop={SWELL_LOOP}>
      <SvgLayer top={-SURFACE_AMPLITUDE} bottom={SURFACE_BOTTOM}>
        <Path d={SURFACE_PATH} fill={gradient[0]} />
      </SvgLayer>
      <DepthLayer top={SURFACE_AMPLITUDE} colors={gradient}>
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
