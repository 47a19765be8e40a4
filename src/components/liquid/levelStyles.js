import { cubicBezier } from 'react-native-reanimated';

import { REFILL_BEZIER } from './levelTimeline';
import { SCENE_HEIGHT, SURFACE_AMPLITUDE } from './scene/geometry';

// The level travels this share of the height past both edges, which hides every trough at fill 1
// and every crest at fill 0.
const OVERSCAN_FRACTION = SURFACE_AMPLITUDE / SCENE_HEIGHT;

const RESIDUE_FADE_FILL = 0.06;

function getLevelStyle(fill) {
  const topFraction = (1 - fill) * (1 + 2 * OVERSCAN_FRACTION) - OVERSCAN_FRACTION;
  return { transform: [{ translateY: `${(topFraction * 100).toFixed(4)}%` }] };
}

function getResidueStyle(fill) {
  return { opacity: Math.min(fill / RESIDUE_FADE_FILL, 1) };
}

function createAnimatedStyle(timeline, revision, getStyle) {
  const { refillMs, durationMs, startFill, refilledFill, endFill } = timeline;
  const formatSelector = (elapsedMs) => `${((elapsedMs / durationMs) * 100).toFixed(6)}%`;
  // Reanimated restarts an animation only when the text of its keyframes changes, so consecutive
  // revisions spell the first selector differently.
  const startSelector = revision % 2 === 0 ? 'from' : '0%';
  const keyframes = { [startSelector]: getStyle(startFill) };

  if (refillMs > 0) {
    keyframes[startSelector].animationTimingFunction = cubicBezier(...REFILL_BEZIER);
    keyframes[formatSelector(refillMs)] = getStyle(refilledFill);
  }
  if (refilledFill > RESIDUE_FADE_FILL && endFill === 0) {
    const fadeMs = ((durationMs - refillMs) * RESIDUE_FADE_FILL) / refilledFill;
    keyframes[formatSelector(durationMs - fadeMs)] = getStyle(RESIDUE_FADE_FILL);
  }
  keyframes.to = getStyle(endFill);

  // A constant level is an animation of 0 ms, because iOS can keep the last animated value when an
  // animation is removed and the static style is unchanged.
  return {
    ...getStyle(startFill),
    animationName: keyframes,
    animationDuration: durationMs,
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  };
}

/**
 * Returns the styles that play `timeline`: `level` moves the liquid, and `residue` fades the drips
 * and beads above the surface near fill 0. Increment `revision` for each new timeline.
 */
export function createLevelStyles(timeline, revision) {
  return {
    level: createAnimatedStyle(timeline, revision, getLevelStyle),
    residue: createAnimatedStyle(timeline, revision, getResidueStyle),
  };
}
