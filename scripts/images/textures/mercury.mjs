// Chrome is a mirror: each shader finds the slope of the metal and looks up what that slope reflects.
import { geometry, surfaces } from '../appSource.mjs';
import {
  BODY_AREA,
  compositeColors,
  mixColors,
  sampleGaussian,
  sampleGradient,
  smoothStep,
} from './shading.mjs';

const { getMercurySurfaceY, MERCURY_REFLECTION_WIDTH } = surfaces;
const { getCenterDistance, SCENE_BOTTOM, SCENE_WIDTH } = geometry;

// Text stays 20 points from the screen's edges, so the walls may use the full tonal range.
const WALL_WIDTH = 18;

/** The brightness of the surroundings, which repeat: a sky that ends at a sharp, dark horizon. */
function sampleEnvironment(direction, horizonBlur = 0.035) {
  const position = direction - Math.floor(direction);
  const sky = 0.52 * smoothStep(-0.05, 0.42, position) + 0.48 * smoothStep(0.6, 0.97, position);
  const cloud = 0.17 * sampleGaussian(0.6, 0.1, position);
  return (sky - cloud) * smoothStep(1, 1 - horizonBlur, position);
}

function getChromeColor({ shade, midtone, glow }, brightness) {
  return sampleGradient([shade, midtone, glow], brightness);
}

/** Chrome bands that widen with depth. */
function getReflectedDirection(x, y) {
  const angle = (2 * Math.PI * x) / MERCURY_REFLECTION_WIDTH;
  const row = 7.4 * Math.log(1 + y / 330);
  const warpedAngle = angle + 0.4 * Math.sin(0.9 * row + 1);
  const warpedRow = row + 0.42 * Math.sin(angle + 0.7 * row) + 0.14 * Math.sin(2 * angle - row);
  const ripples =
    0.42 * Math.sin(1.9 * warpedRow + 0.6) +
    0.3 * Math.sin(2 * warpedAngle + 1.1 * warpedRow) +
    0.3 * Math.sin(warpedAngle - 2.9 * warpedRow + 2);
  return 0.1 + 0.5 * warpedRow + ripples * smoothStep(-60, 160, y);
}

function shadeReflection(x, y, palette) {
  const direction = getReflectedDirection(x, y);
  const curvature = Math.hypot(
    getReflectedDirection(x + 1, y) - direction,
    getReflectedDirection(x, y + 1) - direction,
  );
  const color = getChromeColor(palette, sampleEnvironment(direction, 0.006 + 2.5 * curvature));

  const horizonDistance = (Math.round(direction) - direction) / curvature;
  const specular = sampleGaussian(2.6, 1.1, horizonDistance) * smoothStep(0.008, 0.028, curvature);
  const depthFade = 0.45 * smoothStep(250, 950, y);
  return mixColors(mixColors(color, palette.highlight, 0.6 * specular), palette.midtone, depthFade);
}

/** The rounded top edge, whose bands thin out toward the walls. */
function shadeShoulder(x, depth, palette) {
  const taper = 1 - 0.45 * getCenterDistance(x) ** 4;
  const position = depth / (taper * (84 + 13 * Math.sin(x / 58 + 0.8) + 5 * Math.sin(x / 27)));
  const brightness = sampleEnvironment(0.05 + 1.65 * Math.max(position, 0) ** 0.45, 0.025);
  return [...getChromeColor(palette, brightness), smoothStep(1, 0.5, position)];
}

/** The shoulder, the walls and the outline. The middle is transparent. */
function shadeRim(x, y, palette) {
  const { outline, shade, highlight } = palette;
  const wallDistance = Math.min(x, SCENE_WIDTH - x);
  const slope = (getMercurySurfaceY(x + 0.2) - getMercurySurfaceY(x - 0.2)) / 0.4;
  const depth = y - getMercurySurfaceY(x);
  const edgeDistance = depth / Math.hypot(1, slope);
  const wallGloss = smoothStep(20, 130, depth) * smoothStep(900, 150, depth);

  const [red, green, blue, alpha] = compositeColors([
    shadeShoulder(x, depth, palette),
    [...shade, 0.85 * smoothStep(64, 0, wallDistance) ** 2],
    [...outline, 0.5 * smoothStep(WALL_WIDTH, -4, wallDistance)],
    [...highlight, 0.85 * sampleGaussian(9, 2.6, wallDistance) * wallGloss],
    [...highlight, sampleGaussian(2.4, 1.3, edgeDistance) * smoothStep(0, 30, wallDistance)],
    [...outline, 0.75 * smoothStep(1.6, 0.4, edgeDistance)],
  ]);
  return [red, green, blue, alpha * smoothStep(-0.4, 0.4, edgeDistance)];
}

/** A sphere that fills a 2 by 2 square. */
function shadeBead(x, y, palette) {
  const { outline, highlight } = palette;
  const radius = Math.hypot(x - 1, y - 1);
  const lightDistance = Math.hypot(x - 0.74, y - 0.56);
  const sky = smoothStep(1.1, -0.1, lightDistance);
  const ground = 0.7 * smoothStep(1.05, 1.5, lightDistance);
  const specular = smoothStep(0.17, 0.1, Math.hypot(x - 0.7, 1.4 * (y - 0.52)));
  const [red, green, blue] = compositeColors([
    [...getChromeColor(palette, sky + ground), 1],
    [...outline, 0.25 * sampleGaussian(1.05, 0.1, lightDistance)],
    [...highlight, 0.7 * sampleGaussian(0.84, 0.06, radius) * smoothStep(1, 1.8, y)],
    [...outline, 0.5 * smoothStep(0.86, 1, radius)],
    [...highlight, specular],
  ]);
  return [red, green, blue, smoothStep(1, 0.96, radius)];
}

export const MERCURY_TEXTURES = {
  reflection: {
    area: { width: MERCURY_REFLECTION_WIDTH, top: 0, bottom: SCENE_BOTTOM },
    pixelsPerUnit: 1.5,
    isThemed: true,
    shadePixel: shadeReflection,
  },
  rim: { area: BODY_AREA, pixelsPerUnit: 2, isThemed: true, shadePixel: shadeRim },
  bead: {
    area: { width: 2, top: 0, bottom: 2 },
    pixelsPerUnit: 48,
    isThemed: true,
    shadePixel: shadeBead,
  },
};
