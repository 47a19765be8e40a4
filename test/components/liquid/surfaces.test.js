import {
  getHoneyFarEdgeY,
  getMercurySurfaceY,
  getSandFarEdgeY,
  getWaveY,
  WAVE_SHAPES,
} from '../../../src/components/liquid/materials/surfaces';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  SURFACE_AMPLITUDE,
} from '../../../src/components/liquid/scene/geometry';
import { sumNumbers } from '../../../src/domain/numbers';

const WAVES = Object.entries(WAVE_SHAPES).map(([name, shape]) => [
  `${name} wave`,
  (x) => getWaveY(x, shape),
]);
const SURFACES = [
  ...WAVES,
  ['honey surface', getHoneyFarEdgeY],
  ['sand surface', getSandFarEdgeY],
  ['mercury surface', getMercurySurfaceY],
];

function sampleSurface(getY) {
  return Array.from({ length: SCENE_WIDTH + 1 }, (_, x) => getY(x));
}

test.each(SURFACES)('the %s stays within SURFACE_AMPLITUDE', (_, getY) => {
  expect(Math.max(...sampleSurface(getY).map(Math.abs))).toBeLessThan(SURFACE_AMPLITUDE);
});

test.each(SURFACES)(
  'the mean of the %s is within a hundredth of the height of the level',
  (_, getY) => {
    const samples = sampleSurface(getY);

    expect(Math.abs(sumNumbers(samples) / samples.length)).toBeLessThan(SCENE_HEIGHT / 100);
  },
);

test.each(WAVES)('the %s repeats after one scene width', (_, getY) => {
  const differences = sampleSurface((x) => Math.abs(getY(x + SCENE_WIDTH) - getY(x)));

  expect(Math.max(...differences)).toBeCloseTo(0, 6);
});
