// Materials are drawn in scene units, which stretch to the parent's size. y is 0 at the mean
// surface and grows with depth.
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 1000;

/** No part of a surface leaves the range from -SURFACE_AMPLITUDE to SURFACE_AMPLITUDE. */
export const SURFACE_AMPLITUDE = 25;

/** The y of the lower edge of a body: below the parent's edge even at fill 1. */
export const SCENE_BOTTOM = SCENE_HEIGHT + 2 * SURFACE_AMPLITUDE;

/** Returns 0 at the center of the scene and 1 at either wall. */
export function getCenterDistance(x) {
  return Math.abs((2 * x) / SCENE_WIDTH - 1);
}

export function formatPercentX(x) {
  return `${(x * 100) / SCENE_WIDTH}%`;
}

export function formatPercentY(y) {
  return `${(y * 100) / SCENE_HEIGHT}%`;
}

/** Returns SVG path data for the curve y = getY(x), sampled every `step` from `left` to `right`. */
export function traceCurve(getY, { left = 0, right = SCENE_WIDTH, step = 4 } = {}) {
  const segmentCount = Math.ceil(Math.abs(right - left) / step);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = left + ((right - left) * index) / segmentCount;
    return `${x.toFixed(2)} ${getY(x).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

/** Returns SVG path data for the area between the curve y = getY(x) and the line y = edgeY. */
export function traceArea(getY, edgeY, range = {}) {
  return `${traceCurve(getY, range)}V${edgeY}H${range.left ?? 0}Z`;
}

/** Returns SVG path data for a stroke along y = getY(x) that narrows to a point at both ends. */
export function traceTaperedStroke(getY, { left, right, thickness }) {
  const getRadius = (x) => (thickness / 2) * Math.sin((Math.PI * (x - left)) / (right - left));
  const upperEdge = traceCurve((x) => getY(x) - getRadius(x), { left, right });
  const lowerEdge = traceCurve((x) => getY(x) + getRadius(x), { left: right, right: left });
  return `${upperEdge}${lowerEdge.replace('M', 'L')}Z`;
}
