export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
