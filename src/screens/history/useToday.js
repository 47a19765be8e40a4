import { startOfDay } from 'date-fns/startOfDay';

import { MS_PER_MINUTE } from '../../domain/time';
import { useTickingTime } from '../../hooks/useTickingTime';

/** Returns the start of the current local day, so "Today" and "Yesterday" stay true. */
export function useToday() {
  return startOfDay(useTickingTime(MS_PER_MINUTE, 0)).getTime();
}
