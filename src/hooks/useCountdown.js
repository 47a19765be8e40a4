import { formatCountdown, formatSpokenDuration } from '../domain/format';
import {
  getCurrentStep,
  getFillFraction,
  getRemainingMs,
  getStepTotalMs,
} from '../domain/sessionQueries';
import { MS_PER_MINUTE, MS_PER_SECOND, parseTimestamp, SECONDS_PER_MINUTE } from '../domain/time';
import { useTickingTime } from './useTickingTime';

/** Whole minutes, because a screen reader repeats a focused label each time that it changes. */
function formatSpokenCountdown(remainingMs) {
  if (remainingMs < MS_PER_MINUTE) return 'Under 1 minute left';
  const roundedSec = Math.round(remainingMs / MS_PER_MINUTE) * SECONDS_PER_MINUTE;
  return `About ${formatSpokenDuration(roundedSec)} left`;
}

/** Returns the current step's countdown, and re-renders the caller once a second while it runs. */
export function useCountdown(session) {
  const stepEndMs = session.state === 'running' ? parseTimestamp(session.stepEndsAt) : null;
  const nowMs = useTickingTime(MS_PER_SECOND, stepEndMs);
  const remainingMs = getRemainingMs(session, nowMs);
  return {
    text: formatCountdown(remainingMs, getStepTotalMs(getCurrentStep(session))),
    spokenText: formatSpokenCountdown(remainingMs),
    fillFraction: getFillFraction(session, nowMs),
  };
}
