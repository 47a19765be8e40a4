/** Returns a pseudorandom number from 0 to 1 that depends only on `seed`. */
export function hashNumber(seed) {
  const value = Math.sin(seed * 91.37 + 17.3) * 47453.731;
  return value - Math.floor(value);
}
