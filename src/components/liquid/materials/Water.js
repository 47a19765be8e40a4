import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import { Bubble } from '../scene/Bubble';
import {
  SCENE_BOTTOM,
  SCENE_WIDTH,
  SURFACE_AMPLITUDE,
  traceArea,
  traceCurve,
} from '../scene/geometry';
import { GradientPath } from '../scene/GradientPath';
import { hashNumber } from '../scene/hashNumber';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createLoop, createOscillationLoop, createScrollLoop } from '../scene/loops';
import { getWaveY, WAVE_SHAPES } from './surfaces';

const SCROLL_RANGE = { right: 2 * SCENE_WIDTH };

function createWave(shape, bottom, loop) {
  const getY = (x) => getWaveY(x, shape);
  return {
    layer: { ...SCROLL_RANGE, top: -SURFACE_AMPLITUDE, bottom, loop },
    areaPath: traceArea(getY, bottom, SCROLL_RANGE),
    crestPath: traceCurve(getY, SCROLL_RANGE),
  };
}

const BACK_WAVE = createWave(WAVE_SHAPES.back, 30, createScrollLoop('left', 17000));
const MIDDLE_WAVE = createWave(WAVE_SHAPES.middle, 30, createScrollLoop('right', 12000));
const FRONT_WAVE = createWave(WAVE_SHAPES.front, 80, createScrollLoop('left', 8000));

// The two layers of light shafts pivot about a point above the surface, out of phase.
const SHAFT_LAYERS = [
  {
    left: -120,
    right: 500,
    bottom: 860,
    angles: ['-2deg', '2deg'],
    opacities: [0.9, 0.45],
    ms: 13000,
  },
  {
    left: -90,
    right: 640,
    bottom: 660,
    angles: ['2deg', '-3deg'],
    opacities: [0.3, 0.8],
    ms: 19000,
  },
].map(({ angles, opacities, ms, ...edges }) => {
  const [startStyle, peakStyle] = angles.map((rotate, index) => ({
    opacity: opacities[index],
    transform: [{ rotate }],
  }));
  return {
    ...edges,
    style: { ...startStyle, transformOrigin: 'top' },
    loop: createOscillationLoop(startStyle, peakStyle, ms),
  };
});

const CAUSTIC_LAYERS = [
  { top: 14, bottom: 230, right: 1000, loop: createScrollLoop('left', 34000) },
  {
    top: 18,
    bottom: 170,
    right: 800,
    loop: createScrollLoop('right', 43000),
    style: { opacity: 0.55 },
  },
];

/** Returns a layer twice the scene's height that repeats its bubbles, so it rises without a seam. */
function createBubbleGroup({ seed, bubbleCount, minDiameter, maxDiameter, durationMs }) {
  const bubbles = Array.from({ length: 2 * bubbleCount }, (_, index) => {
    const bubbleSeed = seed + (index % bubbleCount);
    return {
      left: `${3 + 92 * hashNumber(bubbleSeed)}%`,
      top: `${(50 * (index + 0.7 * hashNumber(bubbleSeed + 0.3))) / bubbleCount}%`,
      diameter: Math.round(
        minDiameter + (maxDiameter - minDiameter) * hashNumber(bubbleSeed + 0.6),
      ),
    };
  });
  const keyframes = {};
  for (let percent = 0; percent <= 100; percent += 2.5) {
    const translateX = Math.round(50 * Math.sin((percent * Math.PI) / 12.5)) / 10;
    keyframes[`${percent}%`] = { transform: [{ translateX }, { translateY: `${-percent / 2}%` }] };
  }
  return { bubbles, loop: createLoop(keyframes, durationMs) };
}

const BUBBLE_GROUPS = [
  { seed: 3, bubbleCount: 10, minDiameter: 5, maxDiameter: 8, durationMs: 34000 },
  { seed: 41, bubbleCount: 6, minDiameter: 10, maxDiameter: 18, durationMs: 21000 },
].map(createBubbleGroup);

export function WaterBody({ palette }) {
  const { gradient, depthGradient, glow, highlight } = palette;
  const [surfaceColor, middleColor] = gradient;
  return (
    <>
      <SvgLayer {...BACK_WAVE.layer}>
        <Path d={BACK_WAVE.areaPath} fill={middleColor} fillOpacity={0.35} />
      </SvgLayer>
      <SvgLayer {...MIDDLE_WAVE.layer}>
        <Path d={MIDDLE_WAVE.areaPath} fill={surfaceColor} fillOpacity={0.55} />
        <Path d={MIDDLE_WAVE.crestPath} fill="none" stroke={highlight} strokeOpacity={0.3} />
      </SvgLayer>
      <DepthLayer top={SURFACE_AMPLITUDE} colors={depthGradient}>
        {SHAFT_LAYERS.map((layer, index) => (
          <TextureLayer
            key={index}
            {...layer}
            top={0}
            source={TEXTURES.waterShafts}
            tintColor={glow}
          />
        ))}
        {CAUSTIC_LAYERS.map((layer, index) => (
          <TextureLayer
            key={index}
            {...layer}
            tileCount={2}
            source={TEXTURES.waterCaustics}
            tintColor={glow}
          />
        ))}
        {BUBBLE_GROUPS.map(({ bubbles, loop }, groupIndex) => (
          <Layer key={groupIndex} top={0} bottom={2 * SCENE_BOTTOM} loop={loop}>
            {bubbles.map((bubble, index) => (
              <Bubble key={index} {...bubble} palette={palette} />
            ))}
          </Layer>
        ))}
      </DepthLayer>
      <SvgLayer {...FRONT_WAVE.layer}>
        <GradientPath
          d={FRONT_WAVE.areaPath}
          stops={[
            [0.42, surfaceColor, 1],
            [1, surfaceColor, 0],
          ]}
        />
        <GradientPath
          d={FRONT_WAVE.areaPath}
          stops={[
            [0, glow, 0.6],
            [0.4, glow, 0.2],
            [1, glow, 0],
          ]}
        />
        <Path d={FRONT_WAVE.crestPath} fill="none" stroke={highlight} strokeWidth={2} />
      </SvgLayer>
    </>
  );
}
