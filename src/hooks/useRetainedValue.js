import { useState } from 'react';

/** Returns `value`, or the last truthy one, so a screen keeps its content while it animates out. */
export function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) setRetainedValue(value);
  return value || retainedValue;
}
