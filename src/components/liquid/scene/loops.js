/** Spaces `styles` evenly from 0% to 100%. */
export function createEvenKeyframes(styles) {
  const lastIndex = styles.length - 1;
  return Object.fromEntries(styles.map((style, index) => [`${(100 * index) / lastIndex}%`, style]));
}

/** Repeats `keyframes`. `phase` is the share of the first iteration that is already over. */
export function createLoop(keyframes, durationMs, phase = 0) {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationDelay: -phase * durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
    animationFillMode: 'backwards',
  };
}

/** Scrolls a layer that holds two equal tiles side by side. `direction` is 'left' or 'right'. */
export function createScrollLoop(direction, durationMs) {
  const [startX, endX] = direction === 'left' ? ['0%', '-50%'] : ['-50%', '0%'];
  return createLoop(
    { from: { transform: [{ translateX: startX }] }, to: { transform: [{ translateX: endX }] } },
    durationMs,
  );
}

/** Eases from `startStyle` to `peakStyle` and back in `durationMs`. */
export function createOscillationLoop(startStyle, peakStyle, durationMs, phase) {
  return {
    ...createLoop({ from: startStyle, '50%': peakStyle, to: startStyle }, durationMs, phase),
    animationTimingFunction: 'ease-in-out',
  };
}

/** Moves between two transforms, and is transparent when it returns to the first. */
export function createFadingLoop(startTransform, endTransform, durationMs, phase) {
  const keyframes = {
    from: { opacity: 0, transform: startTransform },
    '20%': { opacity: 1 },
    '85%': { opacity: 1 },
    to: { opacity: 0, transform: endTransform },
  };
  return createLoop(keyframes, durationMs, phase);
}
