import { clampNumber } from '../../domain/numbers';

export const REFILL_MS = 600;

// A smaller level change is under one point, so it needs no refill.
const MIN_REFILL_FRACTION = 0.001;

/** Control points of the cubic Bézier curve that equals `easeRefill`. */
export const REFILL_BEZIER = [1 / 3, 0, 2 / 3, 1];

function easeRefill(progress) {
  return progress * progress * (3 - 2 * progress);
}

function getTrueFill({ fillFraction, remainingMs, isDraining }, elapsedMs) {
  if (!isDraining) return fillFraction;
  return elapsedMs >= remainingMs ? 0 : fillFraction * (1 - elapsedMs / remainingMs);
}

/**
 * Plans the level after `drainAnimation.measuredAtMs`: an eased refill from `shownFill` to the true
 * level, then the linear drain. Either part can have a length of 0 ms.
 */
export function createLevelTimeline(drainAnimation, shownFill) {
  const { fillFraction, remainingMs, isDraining } = drainAnimation;
  const hasRefill = Math.abs(shownFill - fillFraction) >= MIN_REFILL_FRACTION;
  const fullRefillMs = hasRefill ? REFILL_MS : 0;
  const durationMs = isDraining ? remainingMs : fullRefillMs;
  const refillMs = Math.min(fullRefillMs, durationMs);

  return {
    startsAtMs: drainAnimation.measuredAtMs,
    refillMs,
    durationMs,
    startFill: refillMs > 0 ? shownFill : fillFraction,
    refilledFill: getTrueFill(drainAnimation, refillMs),
    endFill: getTrueFill(drainAnimation, durationMs),
  };
}

/** Returns the fill that `timeline` shows at `nowMs`. */
export function getShownFill(timeline, nowMs) {
  const { startsAtMs, refillMs, durationMs, startFill, refilledFill, endFill } = timeline;
  const elapsedMs = clampNumber(nowMs - startsAtMs, 0, durationMs);

  if (elapsedMs === durationMs) return endFill;
  if (elapsedMs < refillMs) {
    return startFill + (refilledFill - startFill) * easeRefill(elapsedMs / refillMs);
  }
  return (refilledFill * (durationMs - elapsedMs)) / (durationMs - refillMs);
}
