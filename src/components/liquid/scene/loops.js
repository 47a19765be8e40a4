/** Repeats `keyframes`. `phase` is the share of the first iteration that is already over. */
export function createLoop(keyframes, durationMs, phase = 0) {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationDelay: -phase * durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}
