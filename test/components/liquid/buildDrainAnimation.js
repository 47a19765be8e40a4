export const MEASURED_AT_MS = 1_000_000;

/** By default, a running step of 60 seconds that has just started. */
export function buildDrainAnimation(overrides) {
  return {
    fillFraction: 1,
    remainingMs: 60000,
    isDraining: true,
    measuredAtMs: MEASURED_AT_MS,
    ...overrides,
  };
}
