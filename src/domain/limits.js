export const MIN_STEP_DURATION_SEC = 10;
export const MAX_STEP_DURATION_SEC = 14400;
export const MAX_STEP_COUNT = 100;
