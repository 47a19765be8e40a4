import { createStore } from 'zustand/vanilla';

import { getRoutineBundle } from '../domain/routineBundles';
import * as transitions from '../domain/session';
import {
  getCurrentStep,
  getLastTimeout,
  isSessionActive,
  shouldDiscardSession,
  shouldShowFinishCard,
} from '../domain/sessionQueries';
import { STORAGE_KEYS } from '../domain/storageKeys';
import { createSessionToasts } from './sessionToasts';

/** A tap this soon after a step timeout was meant for the step that expired. */
const REACTION_TIME_MS = 300;
/** A timeout that is applied later than this gets no feedback. */
const MAX_FEEDBACK_DELAY_MS = 3000;

export function createSessionStore(stores, { clock, ids }) {
  return createStore((set, get) => {
    const toasts = createSessionToasts(stores.toast);
    const { saveSession, removeSession } = stores.history.getState();
    let lastTimeoutMs = -Infinity;

    function archiveSession(endedSession) {
      // A discarded session can still have a History row after an interrupted undo.
      if (shouldDiscardSession(endedSession)) removeSession(endedSession);
      else saveSession(endedSession);
    }

    /** An ended session is written to History before `activeSession` is cleared. */
    function commitSession(session, cause, nowMs) {
      const isActive = isSessionActive(session);
      if (!isActive) archiveSession(session);

      const activeSession = isActive ? session : null;
      const finishedSession = !isActive && shouldShowFinishCard(session, nowMs) ? session : null;
      stores.repository.writeValue(STORAGE_KEYS.activeSession, activeSession);
      set({ activeSession, finishedSession, lastChange: { cause, session } });
    }

    /** The reverse order: `activeSession` is written before the History row is removed. */
    function commitRestoredSession(session, nowMs) {
      const wasEnded = get().activeSession?.id !== session.id;
      commitSession(session, 'restore', nowMs);
      if (wasEnded) removeSession(session);
    }

    function offerUndo(message, snapshot, snapshotMs) {
      toasts.offerUndo(message, () => {
        const nowMs = clock.getNowMs();
        commitRestoredSession(transitions.restoreSession(snapshot, snapshotMs, nowMs), nowMs);
      });
    }

    function restorePreviousStep() {
      const nowMs = clock.getNowMs();
      commitRestoredSession(
        transitions.restorePreviousStep(get().lastChange.session, nowMs),
        nowMs,
      );
    }

    function commitStepTimeout(session, nowMs) {
      const { step, timeoutMs } = getLastTimeout(session);
      lastTimeoutMs = timeoutMs;
      const { isForeground } = stores.device.getState();
      if (!isForeground) set({ hadBackgroundTimeout: true });

      if (isForeground && nowMs - timeoutMs <= MAX_FEEDBACK_DELAY_MS) {
        commitSession(session, 'stepEnd', nowMs);
        toasts.offerPreviousStep(step, restorePreviousStep);
      } else {
        toasts.withdrawOffer();
        commitSession(session, 'advance', nowMs);
      }
    }

    /** Applies due timeouts, and returns the active session or null. */
    function advanceSession(nowMs = clock.getNowMs()) {
      const session = get().activeSession;
      if (!session) return null;

      const advancedSession = transitions.advanceSession(session, nowMs);
      if (advancedSession === session) return session;

      const hasStepTimedOut = advancedSession.steps[session.currentStepIndex].outcome === 'done';
      if (hasStepTimedOut) commitStepTimeout(advancedSession, nowMs);
      else commitSession(advancedSession, 'advance', nowMs);
      return get().activeSession;
    }

    /**
     * Runs `action(session, nowMs)` on the advanced session. With `visibleStepIndex`, the action is
     * ignored unless that is still the current step, so a tap never affects an unseen step.
     */
    function runAction(action, visibleStepIndex) {
      const nowMs = clock.getNowMs();
      const session = advanceSession(nowMs);
      if (!session) return;
      if (visibleStepIndex !== undefined && visibleStepIndex !== session.currentStepIndex) return;
      action(session, nowMs);
    }

    function changeTimer(transition, visibleStepIndex) {
      runAction((session, nowMs) => {
        commitSession(transition(session, nowMs), 'timerChange', nowMs);
      }, visibleStepIndex);
    }

    function endStep(transition, messagePrefix, visibleStepIndex) {
      runAction((session, nowMs) => {
        if (Math.abs(nowMs - lastTimeoutMs) < REACTION_TIME_MS) return;
        commitSession(transition(session, nowMs), 'stepEnd', nowMs);
        offerUndo(`${messagePrefix} ${getCurrentStep(session).nameSnapshot}`, session, nowMs);
      }, visibleStepIndex);
    }

    function endReplacedSession(session, nowMs) {
      const endedSession = transitions.endSession(session, nowMs);
      const name = session.routineNameSnapshot;
      const message = shouldDiscardSession(endedSession)
        ? `${name} ended`
        : `${name} ended early — still counts`;
      archiveSession(endedSession);
      offerUndo(message, session, nowMs);
    }

    return {
      activeSession: null,
      /** The ended session that the Finish card shows. */
      finishedSession: null,
      /** `{ cause, session }`: 'start', 'timerChange', 'stepEnd', 'end', 'restore' or 'advance'. */
      lastChange: null,
      hadBackgroundTimeout: false,

      advanceSession,

      /** The routine must exist and have a step. Starting the active routine changes nothing. */
      startSession(routineId) {
        const nowMs = clock.getNowMs();
        const previousSession = advanceSession(nowMs);
        if (previousSession?.routineId === routineId) return;

        toasts.withdrawOffer();
        if (previousSession) endReplacedSession(previousSession, nowMs);
        const { routine, steps } = getRoutineBundle(stores.routines.getState(), routineId);
        const session = transitions.startSession({ id: ids.createId(), routine, steps }, nowMs);
        commitSession(session, 'start', nowMs);
      },

      pauseSession: () => changeTimer(transitions.pauseSession),
      resumeSession: () => changeTimer(transitions.resumeSession),
      extendStep: (stepIndex) => changeTimer(transitions.extendStep, stepIndex),
      skipStep: (stepIndex) => endStep(transitions.skipStep, 'Skipped', stepIndex),
      completeStep: (stepIndex) => endStep(transitions.completeStep, 'Done with', stepIndex),

      endSession: () =>
        runAction((session, nowMs) => {
          const endedSession = transitions.endSession(session, nowMs);
          commitSession(endedSession, 'end', nowMs);
          if (shouldDiscardSession(endedSession)) return;
          offerUndo(`Ended ${session.routineNameSnapshot}`, session, nowMs);
        }),

      dismissFinishCard() {
        if (!get().finishedSession) return;
        toasts.withdrawOffer();
        set({ finishedSession: null });
      },
    };
  });
}
