import { buildLiveActivityContent } from '../domain/liveActivityContent';
import { advanceSession } from '../domain/session';
import { isSessionActive } from '../domain/sessionQueries';
import { combineCleanups } from '../utils/combineCleanups';
import { createSerialSync } from '../utils/createSerialSync';

/** Keeps one live activity for the active session and ends all others. Returns a cleanup function. */
export function startLiveActivitySubscriber(stores, { clock, liveActivity }) {
  // The session as last sent. An unchanged one is not resent: each update delays the stale layout.
  let sentSession = null;

  async function sendSession(session, sendContent) {
    const nowMs = clock.getNowMs();
    // An activity that starts with a past stale date never appears.
    const advancedSession = advanceSession(session, nowMs);
    if (!isSessionActive(advancedSession)) return;

    await sendContent(buildLiveActivityContent(advancedSession, nowMs));
    sentSession = session;
  }

  async function canStartActivity(session) {
    const wasDismissedByUser = sentSession?.id === session.id;
    if (wasDismissedByUser || !stores.device.getState().isForeground) return false;
    return liveActivity.isEnabled();
  }

  async function syncLiveActivity() {
    const activities = await liveActivity.listActivities();
    const session = stores.session.getState().activeSession;
    const sessionActivity = activities.find(
      ({ isActive, sessionId }) => isActive && sessionId === session?.id,
    );

    // iOS ends an activity after 8 hours and leaves it on the lock screen, so it is replaced here.
    const obsoleteActivities = activities.filter((activity) => activity !== sessionActivity);
    if (!session || obsoleteActivities.length > 0) sentSession = null;
    for (const { id } of obsoleteActivities) await liveActivity.endActivity(id);

    if (!session || session === sentSession) return;
    if (sessionActivity) {
      await sendSession(session, (content) =>
        liveActivity.updateActivity(sessionActivity.id, content),
      );
    } else if (await canStartActivity(session)) {
      await sendSession(session, (content) => liveActivity.startActivity(session.id, content));
    }
  }

  const requestSync = createSerialSync('syncLiveActivity', syncLiveActivity);
  requestSync();
  return combineCleanups([
    stores.session.subscribe(requestSync),
    stores.device.subscribe(requestSync),
  ]);
}
