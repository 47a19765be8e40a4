import fc from 'fast-check';

import { createLevelStyles } from '../../../src/components/liquid/levelStyles';
import { createLevelTimeline } from '../../../src/components/liquid/levelTimeline';
import { buildDrainAnimation } from './buildDrainAnimation';

const PERCENT_BY_KEYWORD = { from: 0, to: 100 };

function buildStyles(overrides, shownFill) {
  const drainAnimation = buildDrainAnimation(overrides);
  return createLevelStyles(
    createLevelTimeline(drainAnimation, shownFill ?? drainAnimation.fillFraction),
    0,
  );
}

/** Returns `[percent of the duration, opacity or translateY percent]` for each keyframe. */
function listKeyframes({ animationName }) {
  return Object.entries(animationName).map(([selector, { opacity, transform }]) => [
    PERCENT_BY_KEYWORD[selector] ?? parseFloat(selector),
    opacity ?? parseFloat(transform[0].translateY),
  ]);
}

test('a full drain is exact in the middle and passes both edges by the surface amplitude', () => {
  expect(listKeyframes(buildStyles().level)).toEqual([
    [0, -2.5],
    [6, 6],
    [94, 94],
    [100, 102.5],
  ]);
});

test('the drain is linear over remainingMs and then holds', () => {
  expect(buildStyles({ remainingMs: 45000 }).level).toMatchObject({
    animationDuration: 45000,
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  });
});

test('a refill goes from the shown level to the true level at 600 ms', () => {
  const { level } = buildStyles({ fillFraction: 0.5, remainingMs: 6000 }, 0.2);

  expect(listKeyframes(level).slice(0, 2)).toEqual([
    [0, 80],
    [10, 55],
  ]);
});

test('a paused level takes no animation time', () => {
  expect(buildStyles({ fillFraction: 0.32, isDraining: false }).level).toMatchObject({
    animationDuration: 0,
    transform: [{ translateY: '68.0000%' }],
  });
});

test('the residue fades out at the end of the drain', () => {
  expect(listKeyframes(buildStyles().residue).slice(-2)).toEqual([
    [94, 1],
    [100, 0],
  ]);
});

test('keyframe selectors ascend from 0% to 100% for any drain', () => {
  const fillArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  const drainArbitrary = fc.record({
    fillFraction: fillArbitrary,
    remainingMs: fc.oneof(fc.nat(1000), fc.nat(24 * 3600 * 1000)),
    isDraining: fc.boolean(),
  });

  fc.assert(
    fc.property(drainArbitrary, fillArbitrary, (drain, shownFill) => {
      const percents = listKeyframes(buildStyles(drain, shownFill).level).map(
        ([percent]) => percent,
      );

      percents.slice(1).forEach((percent, index) => {
        expect(percent).toBeGreaterThanOrEqual(percents[index]);
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
