// Materials are drawn in scene units, which stretch to the parent's size. y is 0 at the mean
// surface and grows with depth.
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 1000;

/** No part of a surface leaves the range from -SURFACE_AMPLITUDE to SURFACE_AMPLITUDE. */
export const SURFACE_AMPLITUDE = 25;

/** The y of the lower edge of a body: below the parent's edge even at fill 1. */
export const SCENE_BOTTOM = SCENE_HEIGHT + 2 * SURFACE_AMPLITUDE;

export function formatPercentX(x) {
  return `${(x * 100) / SCENE_WIDTH}%`;
}

export function formatPercentY(y) {
  return `${(y * 100) / SCENE_HEIGHT}%`;
}
