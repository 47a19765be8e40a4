import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { formatCountdown, formatStepPosition } from './format';
import { PLAYER_LINK } from './links';
import {
  getCurrentStep,
  getFillFraction,
  getRemainingMs,
  getStepTotalMs,
  listStepBoundaries,
} from './sessionQueries';
import { MS_PER_SECOND } from './time';

// ActivityKit rejects content over 4 KB, and one grapheme has no size limit.
const MAX_SENT_STEP_COUNT = 4;
const MAX_NAME_CODE_UNITS = 160;

// iOS marks content as stale no sooner than 120 s after its update.
const MIN_STALE_DELAY_MS = 120 * MS_PER_SECOND;
// Lets a 2-minute step keep the step layout, although its content is built after the step starts.
const STALE_TOLERANCE_MS = 2 * MS_PER_SECOND;

function limitNameSize(name) {
  if (name.length <= MAX_NAME_CODE_UNITS) return name;

  let prefix = '';
  for (const grapheme of splitGraphemes(name)) {
    if (prefix.length + grapheme.length >= MAX_NAME_CODE_UNITS) break;
    prefix += grapheme;
  }
  return `${prefix}…`;
}

function buildStep({ step, startsAtMs, endsAtMs }) {
  return { name: limitNameSize(step.nameSnapshot), startsAtMs, endsAtMs };
}

function buildPause(session, nowMs) {
  const stepTotalMs = getStepTotalMs(getCurrentStep(session));
  return {
    countdownText: formatCountdown(getRemainingMs(session, nowMs), stepTotalMs),
    fillFraction: getFillFraction(session, nowMs),
  };
}

/**
 * Returns `{ state, staleAtMs }` for an active session. `state` has the fields of
 * SessionAttributes.ContentState in Swift.
 *
 * A suspended app cannot replace the step name, so stale content is shown as a timetable, which
 * names no current step. `showsTimetable` selects that layout at once for a step that ends before
 * iOS can mark the content as stale.
 */
export function buildLiveActivityContent(session, nowMs) {
  const isPaused = session.state === 'paused';
  const boundaries = listStepBoundaries(session, nowMs);
  const [currentStep, ...upcomingSteps] = boundaries.slice(0, MAX_SENT_STEP_COUNT).map(buildStep);
  const endsBeforeStale = getRemainingMs(session, nowMs) < MIN_STALE_DELAY_MS - STALE_TOLERANCE_MS;

  return {
    state: {
      routineName: limitNameSize(session.routineNameSnapshot),
      materialId: session.materialId,
      link: PLAYER_LINK,
      stepPositionText: formatStepPosition(session),
      currentStep,
      upcomingSteps,
      endsAtMs: boundaries.at(-1).endsAtMs,
      pause: isPaused ? buildPause(session, nowMs) : null,
      showsTimetable: !isPaused && endsBeforeStale,
    },
    staleAtMs: isPaused ? null : currentStep.endsAtMs,
  };
}
