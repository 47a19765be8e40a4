import { geometry, surfaces } from '../appSource.mjs';
import {
  BODY_AREA,
  compositeColors,
  mixColors,
  sampleGaussian,
  sampleGradient,
  smoothStep,
} from './shading.mjs';

const { getCenterDistance, SURFACE_AMPLITUDE } = geometry;
const { getHoneyFarEdgeY, getHoneyNearEdgeY } = surfaces;

// Each fold is a translucent sheet that sags by `sag` around `centerX`.
const FOLDS = [
  { y: 40, sag: 120, centerX: 120, radius: 190 },
  { y: 90, sag: 190, centerX: 300, radius: 210 },
  { y: 250, sag: 190, centerX: 90, radius: 220 },
  { y: 390, sag: 220, centerX: 280, radius: 200 },
  { y: 590, sag: 200, centerX: 130, radius: 210 },
  { y: 760, sag: 190, centerX: 310, radius: 230 },
];

/** Thicker honey absorbs more light. `thickness` is from 0 to 1. */
function getHoneyColor({ glow, depthGradient, shade }, thickness) {
  return sampleGradient([glow, ...depthGradient, shade], thickness);
}

function shadeFolds(x, y, palette) {
  const backlight = sampleGaussian(225, 170, x) * sampleGaussian(270, 330, y);
  let thickness = 0.5 + y / 3100 - 0.44 * backlight;
  let specular = 0;
  for (const fold of FOLDS) {
    const weight = sampleGaussian(fold.centerX, fold.radius, x);
    const depth = y - fold.y - fold.sag * weight;
    const sheet = smoothStep(2.5, -2.5, depth) * Math.exp(Math.min(depth, 0) / 34);
    thickness += weight * (0.2 * sheet - 0.13 * sampleGaussian(10, 14, depth));
    specular += sampleGaussian(3, 1.2, depth) * sampleGaussian(fold.centerX - 30, 60, x);
  }
  return mixColors(getHoneyColor(palette, thickness), palette.highlight, 0.4 * specular);
}

/** The glossy top face between the far and near edges. `position` is from 0 to 1. */
function shadeTopFace(x, position, palette) {
  const reflection = sampleGaussian(0.55, 0.3, position) * sampleGaussian(240, 120, x);
  const color = getHoneyColor(palette, 0.52 - 0.3 * position - 0.4 * reflection);
  const specular = smoothStep(0.07, 0.02, Math.abs(position - 0.5)) * sampleGaussian(262, 44, x);
  return mixColors(color, palette.highlight, 0.85 * specular);
}

/** The top face, the thick lip under it and the shaded walls. The middle is transparent. */
function shadeRim(x, y, palette) {
  const farY = getHoneyFarEdgeY(x);
  const nearY = getHoneyNearEdgeY(x);
  if (y < nearY) {
    const position = Math.max(y - farY, 0) / (nearY - farY);
    return [...shadeTopFace(x, position, palette), smoothStep(-0.5, 0.5, y - farY)];
  }

  const depth = y - nearY;
  const wall = getCenterDistance(x) ** 6;
  const lip = Math.max(Math.exp(-depth / 30), smoothStep(90, SURFACE_AMPLITUDE + 2, y));
  const glossFade = smoothStep(30, 90, depth) * smoothStep(720, 120, depth);
  const wallThickness = 0.6 * wall ** 0.6 * smoothStep(-60, 120, depth);
  const color = getHoneyColor(palette, 0.36 + 0.42 * Math.exp(-depth / 20) + wallThickness);
  return compositeColors([
    [...color, lip],
    [...color, 0.8 * wall],
    [...palette.highlight, 0.8 * glossFade * smoothStep(3.6, 1.6, Math.abs(x - 13))],
    [...palette.highlight, 0.45 * glossFade * sampleGaussian(390, 1.4, x)],
  ]);
}

export const HONEY_TEXTURES = {
  folds: { area: BODY_AREA, pixelsPerUnit: 1.5, isThemed: true, shadePixel: shadeFolds },
  rim: { area: BODY_AREA, pixelsPerUnit: 2, isThemed: true, shadePixel: shadeRim },
};
