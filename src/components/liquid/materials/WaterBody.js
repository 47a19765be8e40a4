import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import { SCENE_WIDTH, SURFACE_AMPLITUDE, traceArea, traceCurve } from '../scene/geometry';
import { GradientPath } from '../scene/GradientPath';
import { DepthLayer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createOscillationLoop, createScrollLoop } from '../scene/loops';
import { getWaveY, WAVE_SHAPES } from './surfaces';
import { WaterBubbles } from './WaterBubbles';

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
const FRONT_WAVE = createWave(WAVE_SHAPES.front, 110, createScrollLoop('left', 8000));

/** Returns the props of light shafts that pivot at the surface between two styles. */
function createShaftMotion(startStyle, peakStyle, durationMs) {
  return {
    style: { ...startStyle, transformOrigin: 'top' },
    loop: createOscillationLoop(startStyle, peakStyle, durationMs),
  };
}

const SHAFT_LAYERS = [
  {
    top: 0,
    bottom: 860,
    left: -120,
    right: 500,
    ...createShaftMotion(
      { opacity: 0.9, transform: [{ rotate: '-2deg' }] },
      { opacity: 0.45, transform: [{ rotate: '2deg' }] },
      13000,
    ),
  },
  {
    top: 0,
    bottom: 660,
    left: -90,
    right: 640,
    ...createShaftMotion(
      { opacity: 0.3, transform: [{ rotate: '2deg' }] },
      { opacity: 0.8, transform: [{ rotate: '-3deg' }] },
      19000,
    ),
  },
];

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
          <TextureLayer key={index} {...layer} source={TEXTURES.waterShafts} tintColor={glow} />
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
        <WaterBubbles palette={palette} />
      </DepthLayer>
      <SvgLayer {...FRONT_WAVE.layer}>
        <GradientPath
          d={FRONT_WAVE.areaPath}
          stops={[
            [0.29, surfaceColor, 1],
            [0.55, surfaceColor, 0.42],
            [1, surfaceColor, 0],
          ]}
        />
        <GradientPath
          d={FRONT_WAVE.areaPath}
          stops={[
            [0, glow, 0.6],
            [0.3, glow, 0.2],
            [1, glow, 0],
          ]}
        />
        <Path d={FRONT_WAVE.crestPath} fill="none" stroke={highlight} strokeWidth={2} />
      </SvgLayer>
    </>
  );
}
