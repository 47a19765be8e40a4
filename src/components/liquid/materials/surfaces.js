// The outline of each material, as y for an x in scene units. The texture generator shares them.
import { getCenterDistance, SCENE_WIDTH } from '../scene/geometry';

/** Wider than the scene, so that the reflection can drift. */
export const MERCURY_REFLECTION_WIDTH = 1.5 * SCENE_WIDTH;

export const WAVE_SHAPES = {
  back: { meanY: -1, amplitude: 12, crestCount: 2, phase: 1.1 },
  middle: { meanY: 2, amplitude: 15, crestCount: 1, phase: 3.6 },
  front: { meanY: 9, amplitude: 14, crestCount: 1, phase: 0.4 },
};

/** Has a period of SCENE_WIDTH for any integer `crestCount`, so it scrolls without a seam. */
export function getWaveY(x, { meanY, amplitude, crestCount, phase }) {
  const angle = (2 * Math.PI * x) / SCENE_WIDTH + phase;
  const ripple = 0.22 * Math.sin((crestCount + 1) * angle + phase);
  return meanY + amplitude * (0.78 * Math.sin(crestCount * angle) + ripple);
}

export function getHoneyFarEdgeY(x) {
  const distance = getCenterDistance(x);
  return 7 - 9 * distance ** 2 - 19 * distance ** 7;
}

export function getHoneyNearEdgeY(x) {
  const distance = getCenterDistance(x);
  return getHoneyFarEdgeY(x) + 3 + 22 * (1 - distance ** 3);
}

export function getSandFarEdgeY(x) {
  return 5 - 13 * getCenterDistance(x) ** 1.6 + 2.5 * Math.sin(x / 47) + Math.sin(x / 19);
}

export function getSandNearEdgeY(x) {
  const distance = Math.min(Math.hypot(getCenterDistance(x), 0.09), 1);
  return getSandFarEdgeY(x) + 66 * (1 - distance) ** 1.25;
}

export function getMercurySurfaceY(x) {
  const distance = Math.min(getCenterDistance(x), 1);
  return 24 - 30 * Math.sqrt(1 - distance ** 5);
}
