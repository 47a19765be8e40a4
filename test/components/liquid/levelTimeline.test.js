import {
  createLevelTimeline,
  getShownFill,
  REFILL_MS,
} from '../../../src/components/liquid/levelTimeline';
import { buildDrainAnimation, MEASURED_AT_MS } from './buildDrainAnimation';

function getFillAfter(timeline, elapsedMs) {
  return getShownFill(timeline, MEASURED_AT_MS + elapsedMs);
}

test.each([
  [0, 0.8],
  [12000, 0.6],
  [36000, 0.2],
  [48000, 0],
  [90000, 0],
])('after %i ms, a drain from 0.8 over 48 seconds shows %f', (elapsedMs, expectedFill) => {
  const timeline = createLevelTimeline(
    buildDrainAnimation({ fillFraction: 0.8, remainingMs: 48000 }),
    0.8,
  );

  expect(getFillAfter(timeline, elapsedMs)).toBeCloseTo(expectedFill, 6);
});

test('a paused level is constant', () => {
  const timeline = createLevelTimeline(
    buildDrainAnimation({ fillFraction: 0.4, isDraining: false }),
    0.4,
  );

  expect(getFillAfter(timeline, 30000)).toBe(0.4);
});

test('a refill starts at the shown level', () => {
  const timeline = createLevelTimeline(buildDrainAnimation(), 0.25);

  expect(getFillAfter(timeline, 0)).toBe(0.25);
});

test('a refill ends at the true level of that moment', () => {
  const timeline = createLevelTimeline(buildDrainAnimation(), 0.25);

  expect(getFillAfter(timeline, REFILL_MS)).toBeCloseTo(0.99, 6);
});

test('a paused level also moves to a new fill gradually', () => {
  const timeline = createLevelTimeline(
    buildDrainAnimation({ fillFraction: 0.6, isDraining: false }),
    0.2,
  );

  expect(getFillAfter(timeline, REFILL_MS / 2)).toBeCloseTo(0.4, 6);
});

test('a refill never outlasts the step', () => {
  const timeline = createLevelTimeline(
    buildDrainAnimation({ fillFraction: 0.02, remainingMs: 200 }),
    0.9,
  );

  expect(getFillAfter(timeline, 200)).toBe(0);
});

test('a rounding difference starts no refill', () => {
  expect(createLevelTimeline(buildDrainAnimation(), 0.9999).refillMs).toBe(0);
});

test('a clock set backward reads the start of the timeline', () => {
  const timeline = createLevelTimeline(buildDrainAnimation(), 1);

  expect(getFillAfter(timeline, -5000)).toBe(1);
});
