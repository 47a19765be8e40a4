// A color is `[red, green, blue]` from 0 to 255. A shader may append an alpha from 0 to 1.
import { clampNumber, geometry, hashNumber } from '../appSource.mjs';

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

/** The area of a texture that spans a whole material, in scene units. */
export const BODY_AREA = {
  width: geometry.SCENE_WIDTH,
  top: -geometry.SURFACE_AMPLITUDE,
  bottom: geometry.SCENE_BOTTOM,
};

export function mixNumbers(start, end, ratio) {
  return start + (end - start) * ratio;
}

export function mixColors(start, end, ratio) {
  return start.map((channel, index) => mixNumbers(channel, end[index], ratio));
}

/** Stacks colors that have an alpha, the first at the bottom. */
export function compositeColors(colors) {
  return colors.reduce((lower, upper) => {
    const alpha = mixNumbers(lower[3], 1, upper[3]);
    if (alpha === 0) return lower;
    return [...mixColors(lower.slice(0, 3), upper, upper[3] / alpha), alpha];
  });
}

/** Eases from 0 where `value` is `startEdge` to 1 where it is `endEdge`. */
export function smoothStep(startEdge, endEdge, value) {
  const ratio = clampNumber((value - startEdge) / (endEdge - startEdge), 0, 1);
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns 1 where `value` is `center`, and falls toward 0 beyond `radius`. */
export function sampleGaussian(center, radius, value) {
  return Math.exp(-(((value - center) / radius) ** 2));
}

/** Interpolates evenly spaced `colors` at a `position` from 0 to 1. */
export function sampleGradient(colors, position) {
  const scaledPosition = clampNumber(position, 0, 1) * (colors.length - 1);
  const index = Math.min(Math.floor(scaledPosition), colors.length - 2);
  return mixColors(colors[index], colors[index + 1], scaledPosition - index);
}

/** Returns smooth value noise from 0 to 1, with features about one unit wide. */
export function sampleNoise(x, y = 0) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex) =>
    mixNumbers(
      hashNumber(column + 57.31 * rowIndex),
      hashNumber(column + 1 + 57.31 * rowIndex),
      smoothStep(0, 1, x - column),
    );
  return mixNumbers(sampleRow(row), sampleRow(row + 1), smoothStep(0, 1, y - row));
}
