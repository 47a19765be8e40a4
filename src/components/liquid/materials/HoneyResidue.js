import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { SURFACE_AMPLITUDE } from '../scene/geometry';
import { GradientPath } from '../scene/GradientPath';
import { Layer, SvgLayer } from '../scene/Layer';
import { createFadingLoop } from '../scene/loops';

const FILM_TOP = -150;
const DRIP_START_Y = -190;
const DRIP_END_Y = 80;

// Keeps a drip narrow on a tablet.
const MAX_POINTS_PER_UNIT = 1.1;

function traceDrip({ x, radius, length, bulbY }) {
  const neckY = bulbY - 3 * radius;
  const tailY = bulbY - length;
  return [
    `M${x - 0.25 * radius} ${tailY}`,
    `C${x - 0.3 * radius} ${neckY} ${x - radius} ${neckY} ${x - radius} ${bulbY}`,
    `a${radius} ${1.25 * radius} 0 0 0 ${2 * radius} 0`,
    `C${x + radius} ${neckY} ${x + 0.3 * radius} ${neckY} ${x + 0.25 * radius} ${tailY}Z`,
  ].join('');
}

function traceDripGloss({ x, radius, bulbY }) {
  return `M${x - 0.4 * radius} ${bulbY - radius}q${-0.3 * radius} ${radius} 0 ${1.5 * radius}`;
}

/** The bulb is at `bulbY` when static, and otherwise slides from DRIP_START_Y to DRIP_END_Y. */
function createDripLayer({ x, radius, length, bulbY, durationMs, phase }) {
  const left = x - radius - 1;
  const right = x + radius + 1;
  const top = bulbY - length;
  const bottom = bulbY + 2 * radius;
  const getTransform = (y) => [{ translateY: `${(100 * (y - bulbY)) / (bottom - top)}%` }];
  const loop = createFadingLoop(
    getTransform(DRIP_START_Y),
    getTransform(DRIP_END_Y),
    durationMs,
    phase,
  );
  return {
    left,
    right,
    top,
    bottom,
    loop,
    style: { maxWidth: (right - left) * MAX_POINTS_PER_UNIT },
  };
}

const DRIPS = [
  { x: 19, radius: 7, length: 210, bulbY: -44, durationMs: 23000, phase: 0.55 },
  { x: 46, radius: 5, length: 120, bulbY: -20, durationMs: 31000, phase: 0.25 },
  { x: 349, radius: 5.5, length: 140, bulbY: -26, durationMs: 27000, phase: 0.6 },
  { x: 379, radius: 8, length: 250, bulbY: -62, durationMs: 19000, phase: 0.3 },
].map((drip) => ({
  layer: createDripLayer(drip),
  bodyPath: traceDrip(drip),
  glossPath: traceDripGloss(drip),
}));

/** The film and the drips that honey leaves on the glass. */
export function HoneyResidue({ palette }) {
  const [surfaceColor, middleColor] = palette.gradient;
  const filmColors = [`${surfaceColor}00`, `${surfaceColor}12`, `${surfaceColor}52`];
  const dripStops = [
    [0, surfaceColor, 0],
    [0.6, surfaceColor, 0.7],
    [0.9, surfaceColor, 1],
    [1, middleColor, 1],
  ];
  return (
    <>
      <Layer top={FILM_TOP} bottom={SURFACE_AMPLITUDE}>
        <LinearGradient colors={filmColors} style={StyleSheet.absoluteFill} />
      </Layer>
      {DRIPS.map(({ layer, bodyPath, glossPath }) => (
        <SvgLayer key={layer.left} {...layer}>
          <GradientPath d={bodyPath} stops={dripStops} />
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
