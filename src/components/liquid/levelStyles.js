import { cubicBezier } from 'react-native-reanimated';

import { REFILL_BEZIER } from './levelTimeline';
import { SCENE_HEIGHT, SURFACE_AMPLITUDE } from './scene/geometry';

// Within EDGE_FILL of full or empty, the level gains up to OVERSCAN_FRACTION of the height, which
// hides every trough at fill 1 and every crest at fill 0. Elsewhere it is exact.
const EDGE_FILL = 0.06;
const OVERSCAN_FRACTION = SURFACE_AMPLITUDE / SCENE_HEIGHT;

/** Returns 1 at a `distance` of 0, and 0 from EDGE_FILL on. */
function getEdgeProximity(distance) {
  return Math.max(1 - distance / EDGE_FILL, 0);
}

function getLevelStyle(fill) {
  const overscan = OVERSCAN_FRACTION * (getEdgeProximity(fill) - getEdgeProximity(1 - fill));
  return { transform: [{ translateY: `${(100 * (1 - fill + overscan)).toFixed(4)}%` }] };
}

function getResidueStyle(fill) {
  return { opacity: 1 - getEdgeProximity(fill) };
}

function createKeyframes(timeline, revision, getStyle) {
  const { refillMs, durationMs, startFill, refilledFill, endFill } = timeline;
  const formatSelector = (elapsedMs) => `${((100 * elapsedMs) / durationMs).toFixed(6)}%`;
  // Reanimated restarts an animation only when the text of its keyframes changes, so consecutive
  // revisions spell the first selector differently.
  const startSelector = revision % 2 === 0 ? 'from' : '0%';
  const keyframes = { [startSelector]: getStyle(startFill) };

  if (refillMs > 0) {
    keyframes[startSelector].animationTimingFunction = cubicBezier(...REFILL_BEZIER);
    keyframes[formatSelector(refillMs)] = getStyle(refilledFill);
  }
  for (const edgeFill of [1 - EDGE_FILL, EDGE_FILL]) {
    if (edgeFill >= refilledFill || edgeFill <= endFill) continue;
    const remainingMs = ((durationMs - refillMs) * edgeFill) / refilledFill;
    keyframes[formatSelector(durationMs - remainingMs)] = getStyle(edgeFill);
  }
  return { ...keyframes, to: getStyle(endFill) };
}

// A constant level is an animation of 0 ms. Removing the animation instead could leave its last
// value on screen, because Reanimated restores the static style only on Android.
function createAnimatedStyle(timeline, revision, getStyle) {
  return {
    ...getStyle(timeline.startFill),
    animationName: createKeyframes(timeline, revision, getStyle),
    animationDuration: timeline.durationMs,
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
