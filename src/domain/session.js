// Session state transitions. Call advanceSession first: the other transitions assume that the
// current step has not expired at `nowMs`.
import { getCurrentStep, getNextStep, getRemainingMs, getStepTotalMs } from './sessionQueries';
import { formatTimestamp, MS_PER_HOUR, MS_PER_SECOND, parseTimestamp } from './time';

const EXTENSION_SEC = 120;
const EXTENSION_MS = EXTENSION_SEC * MS_PER_SECOND;
const MAX_PAUSE_MS = 6 * MS_PER_HOUR;

const CLEARED_TIMER_FIELDS = {
  endedAt: null,
  stepEndsAt: null,
  pausedRemainingSec: null,
  pausedAt: null,
};

function setRunning(session, remainingMs, nowMs) {
  const stepEndsAt = formatTimestamp(nowMs + remainingMs);
  return { ...session, ...CLEARED_TIMER_FIELDS, state: 'running', stepEndsAt };
}

function setPaused(session, remainingMs, nowMs) {
  return {
    ...session,
    ...CLEARED_TIMER_FIELDS,
    state: 'paused',
    pausedRemainingSec: remainingMs / MS_PER_SECOND,
    pausedAt: formatTimestamp(nowMs),
  };
}

function setEnded(session, state, nowMs) {
  // A clock that was set back must not date the end before the start.
  const endedAt = formatTimestamp(Math.max(nowMs, parseTimestamp(session.startedAt)));
  return { ...session, ...CLEARED_TIMER_FIELDS, state, endedAt };
}

/** Sets the remaining time. A paused session stays paused. */
function setRemainingMs(session, remainingMs, nowMs) {
  return session.state === 'paused'
    ? setPaused(session, remainingMs, nowMs)
    : setRunning(session, remainingMs, nowMs);
}

function updateCurrentStep(session, changes) {
  const steps = session.steps.map((step, index) =>
    index === session.currentStepIndex ? { ...step, ...changes } : step,
  );
  return { ...session, steps };
}

function recordOutcome(session, outcome, nowMs) {
  const actualMs = getStepTotalMs(getCurrentStep(session)) - getRemainingMs(session, nowMs);
  return updateCurrentStep(session, { outcome, actualSec: actualMs / MS_PER_SECOND });
}

function moveToNextStep(session, outcome, nowMs) {
  const recordedSession = recordOutcome(session, outcome, nowMs);
  const nextStep = getNextStep(session);
  if (!nextStep) return setEnded(recordedSession, 'finished', nowMs);

  const currentStepIndex = session.currentStepIndex + 1;
  return setRemainingMs({ ...recordedSession, currentStepIndex }, getStepTotalMs(nextStep), nowMs);
}

/** `steps` holds the routine's steps in order, at least one. */
export function startSession({ id, routine, steps }, nowMs) {
  const session = {
    id,
    routineId: routine.id,
    routineNameSnapshot: routine.name,
    materialId: routine.materialId,
    chimePackId: routine.chimePackId,
    startedAt: formatTimestamp(nowMs),
    currentStepIndex: 0,
    steps: steps.map((step, stepIndex) => ({
      stepId: step.id,
      stepIndex,
      nameSnapshot: step.name,
      plannedSec: step.durationSec,
      extraSec: 0,
      actualSec: 0,
      outcome: 'pending',
    })),
  };
  return setRunning(session, getStepTotalMs(getCurrentStep(session)), nowMs);
}

export function pauseSession(session, nowMs) {
  if (session.state !== 'running') return session;
  return setPaused(session, getRemainingMs(session, nowMs), nowMs);
}

export function resumeSession(session, nowMs) {
  if (session.state !== 'paused') return session;
  return setRunning(session, getRemainingMs(session, nowMs), nowMs);
}

export function extendStep(session, nowMs) {
  const remainingMs = getRemainingMs(session, nowMs) + EXTENSION_MS;
  const extraSec = getCurrentStep(session).extraSec + EXTENSION_SEC;
  return setRemainingMs(updateCurrentStep(session, { extraSec }), remainingMs, nowMs);
}

export function skipStep(session, nowMs) {
  return moveToNextStep(session, 'skipped', nowMs);
}

export function completeStep(session, nowMs) {
  return moveToNextStep(session, 'done', nowMs);
}

export function endSession(session, nowMs) {
  return setEnded(recordOutcome(session, 'pending', nowMs), 'endedEarly', nowMs);
}

/** Returns to the step that just timed out, with 2 extra minutes. Reopens a finished session. */
export function restorePreviousStep(session, nowMs) {
  const rewoundSession =
    session.state === 'finished'
      ? session
      : {
          ...updateCurrentStep(session, { extraSec: 0 }),
          currentStepIndex: session.currentStepIndex - 1,
        };
  const extraSec = getCurrentStep(rewoundSession).extraSec + EXTENSION_SEC;
  const changes = { outcome: 'pending', actualSec: 0, extraSec };
  return setRemainingMs(updateCurrentStep(rewoundSession, changes), EXTENSION_MS, nowMs);
}

/** Continues `snapshot` at `nowMs` with the time that its step had left at `snapshotMs`. */
export function restoreSession(snapshot, snapshotMs, nowMs) {
  return setRemainingMs(snapshot, getRemainingMs(snapshot, snapshotMs), nowMs);
}

/** Returns the time at which an active session's step, or its pause, times out. */
export function getNextTimeoutMs(session) {
  if (session.state === 'running') return parseTimestamp(session.stepEndsAt);
  // A pause of exactly MAX_PAUSE_MS can still be resumed.
  return parseTimestamp(session.pausedAt) + MAX_PAUSE_MS + 1;
}

/** Applies every timeout up to `nowMs`. Returns the same object when nothing changed. */
export function advanceSession(session, nowMs) {
  if (session.state === 'paused' && getNextTimeoutMs(session) <= nowMs) {
    return endSession(session, parseTimestamp(session.pausedAt));
  }
  if (session.state !== 'running') return session;

  const stepTotalMs = getStepTotalMs(getCurrentStep(session));
  const wasClockSetBack = getNextTimeoutMs(session) - nowMs > stepTotalMs;
  if (wasClockSetBack) return setRunning(session, stepTotalMs, nowMs);

  let advancedSession = session;
  while (advancedSession.state === 'running' && getNextTimeoutMs(advancedSession) <= nowMs) {
    advancedSession = completeStep(advancedSession, getNextTimeoutMs(advancedSession));
  }
  return advancedSession;
}
