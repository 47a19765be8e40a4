import { hashNumber, surfaces } from '../appSource.mjs';
import {
  BLACK,
  BODY_AREA,
  mixNumbers,
  sampleGradient,
  sampleNoise,
  smoothStep,
  WHITE,
} from './shading.mjs';

const { getSandFarEdgeY, getSandNearEdgeY } = surfaces;

const CENTER_X = BODY_AREA.width / 2;

/** The far slope of the funnel, lit from the left, with grooves that run to its lowest point. */
function getFunnelDarkness(x, y) {
  const angle = Math.atan2(x - CENTER_X, 2.4 * (getSandNearEdgeY(CENTER_X) + 10 - y));
  const grooves = sampleNoise(angle * 16 + 50) - 0.5;
  return 0.52 + (y - getSandFarEdgeY(x)) / 130 - 0.24 * Math.sin(1.4 * angle) + 0.16 * grooves;
}

/** Layers that follow the funnel near the surface and flatten with depth. */
function getStrataDarkness(x, y) {
  const sag = getSandNearEdgeY(x) * smoothStep(900, 60, y);
  const warp = 70 * (sampleNoise(x / 190 + 3, y / 150) - 0.5) + 3 * sampleNoise(x / 17, y / 40);
  const depth = y - sag + warp * smoothStep(20, 260, y);
  const layer = depth / 74 + 0.7 * sampleNoise(depth / 110 + 8) - 0.7 * sampleNoise(8);
  const position = layer - Math.floor(layer);
  const band = position * smoothStep(1, 0.95, position);
  const laminae = sampleNoise(depth / 4.5, x / 160) - 0.5;
  return 0.2 + depth / 2100 + 0.3 * band + 0.13 * laminae;
}

function shadeStrata(x, y, { glow, gradient, shade }) {
  const nearRatio = smoothStep(-1, 1, y - getSandNearEdgeY(x) + sampleNoise(x / 2) - 0.5);
  const darkness = mixNumbers(getFunnelDarkness(x, y), getStrataDarkness(x, y), nearRatio);
  return sampleGradient([glow, ...gradient, shade], darkness);
}

/** Light and dark specks. Few alpha values keep the lossless file small. */
function shadeGrain(x, y) {
  const coarseValue = hashNumber(Math.floor(x / 2) + 211.7 * Math.floor(y / 2));
  if (coarseValue < 0.014) return [...BLACK, 0.24];
  if (coarseValue > 0.986) return [...WHITE, 0.28];

  const fineValue = hashNumber(x + 409.3 * y);
  if (fineValue < 0.25) return [...BLACK, 0.1];
  if (fineValue > 0.75) return [...WHITE, 0.1];
  return [...BLACK, 0];
}

export const SAND_TEXTURES = {
  strata: { area: BODY_AREA, pixelsPerUnit: 1, isThemed: true, shadePixel: shadeStrata },
  grain: {
    area: { width: 360, top: 0, bottom: 360 },
    pixelsPerUnit: 1,
    isLossless: true,
    shadePixel: shadeGrain,
  },
};
