const DAYS_PER_UNIT = { D: 1, W: 7, M: 30, Y: 365 };

/**
 * Returns the days in `periodCount` repetitions of `period`, an ISO 8601 duration such as "P2W" or
 * "P1W3D". Returns null when `period` has no known unit.
 */
export function getTrialDays(period, periodCount) {
  let periodDays = 0;
  for (const [, unitCount, unit] of period.matchAll(/(\d+)([DWMY])/g)) {
    periodDays += Number(unitCount) * DAYS_PER_UNIT[unit];
  }
  return periodDays > 0 ? periodDays * periodCount : null;
}
