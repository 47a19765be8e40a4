/** Returns one function that calls each of `cleanups`. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
