import { formatSpokenDuration, formatStepPosition } from '../domain/format';
import { getCurrentStep } from '../domain/sessionQueries';
import { combineCleanups } from '../utils/combineCleanups';

function formatStepAnnouncement(session) {
  const { nameSnapshot, plannedSec } = getCurrentStep(session);
  return `${nameSnapshot}, ${formatSpokenDuration(plannedSec)}. ${formatStepPosition(session)}.`;
}

function hasStepChanged(session, previousSession) {
  return (
    session.id !== previousSession?.id ||
    session.currentStepIndex !== previousSession.currentStepIndex
  );
}

/** Follows the system's accessibility settings, and announces step changes and toasts. */
export function startAccessibilitySubscriber(stores, { accessibility }) {
  function handleSessionChange({ activeSession, finishedSession }, previousState) {
    if (activeSession && hasStepChanged(activeSession, previousState.activeSession)) {
      accessibility.announceMessage(formatStepAnnouncement(activeSession));
    }
    if (finishedSession && finishedSession !== previousState.finishedSession) {
      accessibility.announceMessage(`${finishedSession.routineNameSnapshot} is over. That counts.`);
    }
  }

  function handleToastChange({ toast }) {
    if (!toast) return;
    const { message, actionLabel } = toast;
    accessibility.announceMessage(actionLabel ? `${message} (${actionLabel} available)` : message);
  }

  return combineCleanups([
    accessibility.watchPreferences((preferences) => stores.device.setState(preferences)),
    stores.session.subscribe(handleSessionChange),
    stores.toast.subscribe(handleToastChange),
  ]);
}
