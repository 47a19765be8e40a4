import { getEffectiveChimePackId } from '../domain/access';
import { getStepEndWarningMs, listStepBoundaries } from '../domain/sessionQueries';
import { logError } from '../utils/logError';
import { combineCleanups } from '../utils/combineCleanups';

/** Plays the chime and haptic for step changes, step end warnings and the finish. */
export function startStepFeedbackSubscriber(stores, { audio, clock, haptics }) {
  let warningTimeoutId = null;

  function playFeedback(session, cue) {
    const { chimeVolume: volume, hapticsOn } = stores.settings.getState().settings;
    const { isPro } = stores.entitlement.getState().entitlement;
    const chimePackId = getEffectiveChimePackId(isPro, session.chimePackId);
    if (volume > 0) {
      audio.playChime({ chimePackId, cue, volume }).catch((error) => logError('playChime', error));
    }
    if (hapticsOn) haptics.playHaptic(cue).catch((error) => logError('playHaptic', error));
  }

  function handleSessionChange({ lastChange, activeSession, finishedSession }, previousState) {
    if (lastChange === previousState.lastChange) return;
    if (lastChange?.cause !== 'stepEnd' && lastChange?.cause !== 'end') return;

    if (activeSession) playFeedback(activeSession, 'step');
    if (finishedSession) playFeedback(finishedSession, 'finish');
  }

  function armStepEndWarning() {
    clearTimeout(warningTimeoutId);
    const session = stores.session.getState().activeSession;
    const { stepEndWarningOn } = stores.settings.getState().settings;
    const { isForeground } = stores.device.getState();
    if (session?.state !== 'running' || !stepEndWarningOn || !isForeground) return;

    const nowMs = clock.getNowMs();
    const warningMs = getStepEndWarningMs(listStepBoundaries(session, nowMs)[0]);
    if (warningMs === null || warningMs <= nowMs) return;
    warningTimeoutId = setTimeout(() => playFeedback(session, 'warning'), warningMs - nowMs);
  }

  armStepEndWarning();
  return combineCleanups([
    stores.session.subscribe(handleSessionChange),
    stores.session.subscribe(armStepEndWarning),
    stores.settings.subscribe(armStepEndWarning),
    stores.device.subscribe(armStepEndWarning),
    () => clearTimeout(warningTimeoutId),
  ]);
}
