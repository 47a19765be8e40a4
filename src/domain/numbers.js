export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sortNumbers(values) {
  return [...values].sort((first, second) => first - second);
}

export function getMedian(values) {
  const sortedValues = sortNumbers(values);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
