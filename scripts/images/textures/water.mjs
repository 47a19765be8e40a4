// Both textures are alpha masks, which the app tints.
import { hashNumber } from '../appSource.mjs';
import { sampleNoise, smoothStep, WHITE } from './shading.mjs';

const CAUSTIC_COLUMN_COUNT = 7;
const CAUSTIC_HEIGHT = 2.4;

/** Light shafts that fan out from a point above the unit square. */
function shadeShafts(x, y) {
  const slope = (x - 0.42) / (y + 0.95);
  const wideShafts = smoothStep(0.35, 0.95, sampleNoise(slope * 17 + 40));
  const narrowShafts = smoothStep(0.45, 1, sampleNoise(slope * 52 + 90));
  const length = 0.6 + 0.4 * sampleNoise(slope * 21 + 140);
  const falloff = smoothStep(length, -0.1, y) * smoothStep(0.5, 0.38, Math.abs(x - 0.5));
  return [...WHITE, (0.68 * wideShafts + 0.26 * narrowShafts) * falloff];
}

/** Returns a smoothed distance to the nearest edge of a Voronoi diagram that repeats along x. */
function getCellEdgeDistance(x, y) {
  const distances = [];
  for (let row = Math.floor(y) - 2; row <= Math.floor(y) + 2; row += 1) {
    for (let column = Math.floor(x) - 2; column <= Math.floor(x) + 2; column += 1) {
      const seed = ((column + CAUSTIC_COLUMN_COUNT) % CAUSTIC_COLUMN_COUNT) + 13 * row;
      const centerX = column + 0.1 + 0.8 * hashNumber(seed);
      const centerY = row + 0.1 + 0.8 * hashNumber(seed + 0.5);
      distances.push(Math.hypot(centerX - x, centerY - y));
    }
  }
  const [nearest, second, third] = distances.sort((left, right) => left - right);
  return (second - nearest) * Math.sqrt(third - nearest);
}

/** The net of light under the surface. Its rows get closer with depth, as in perspective. */
function shadeCaustics(x, y) {
  const angle = (2 * Math.PI * x) / CAUSTIC_COLUMN_COUNT;
  const row = 1.9 * y + 0.75 * y ** 2;
  const distance = getCellEdgeDistance(
    x + 0.16 * Math.sin(3.1 * row + 3 * angle),
    row + 0.2 * Math.sin(5 * angle + 1.7 * row) + 0.07 * Math.sin(11 * angle - 2 * row),
  );
  const brightness = 0.7 * Math.exp(-distance / 0.035) + 0.3 * Math.exp(-distance / 0.16);
  return [...WHITE, brightness * smoothStep(CAUSTIC_HEIGHT, 0, y)];
}

export const WATER_TEXTURES = {
  shafts: { area: { width: 1, top: 0, bottom: 1 }, pixelsPerUnit: 360, shadePixel: shadeShafts },
  caustics: {
    area: { width: CAUSTIC_COLUMN_COUNT, top: 0, bottom: CAUSTIC_HEIGHT },
    pixelsPerUnit: 100,
    shadePixel: shadeCaustics,
  },
};
