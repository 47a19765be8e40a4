import { buildNotificationRequests } from '../domain/notificationRequests';
import { combineCleanups } from '../utils/combineCleanups';
import { createDebouncedTask } from '../utils/createDebouncedTask';
import { createSerialSync } from '../utils/createSerialSync';
import { logError } from '../utils/logError';

const EDIT_DEBOUNCE_MS = 500;

/** Keeps the pending reminders and session alerts equal to the current state. */
export function startNotificationSubscriber(stores, { clock, notifier }) {
  /** The JSON of each request as it was last scheduled, by id. */
  const scheduledJsonById = new Map();

  function listRequiredRequests(activeSession) {
    const state = {
      activeSession,
      routines: stores.routines.getState().routines,
      schedules: stores.routines.getState().schedules,
      settings: stores.settings.getState().settings,
      isPro: stores.entitlement.getState().entitlement.isPro,
      uses24HourClock: stores.device.getState().uses24HourClock,
      maxPendingCount: notifier.maxPendingCount,
    };
    return buildNotificationRequests(state, clock.getNowMs());
  }

  /** A rejected request is retried by the next sync, and does not block the other requests. */
  async function scheduleRequest(request) {
    try {
      await notifier.schedule(request);
      scheduledJsonById.set(request.id, JSON.stringify(request));
    } catch (error) {
      logError(`schedule ${request.id}`, error);
    }
  }

  const syncNotifications = createSerialSync('syncNotifications', async () => {
    const permission = await stores.permission.getState().refreshPermission();
    if (permission === 'unknown') return;

    const pendingIds = await notifier.listScheduledIds();
    const { activeSession } = stores.session.getState();
    const requests = permission === 'granted' ? listRequiredRequests(activeSession) : [];

    // Cancelling first keeps the pending count within maxPendingCount at every moment.
    const obsoleteIds = pendingIds.filter((id) => !requests.some((request) => request.id === id));
    if (obsoleteIds.length > 0) await notifier.cancel(obsoleteIds);

    for (const request of requests) {
      // A session change queues another sync, which has to finish before the app is suspended.
      if (stores.session.getState().activeSession !== activeSession) return;

      const isUnchanged = scheduledJsonById.get(request.id) === JSON.stringify(request);
      if (isUnchanged && pendingIds.includes(request.id)) continue;
      await scheduleRequest(request);
    }
  });
  const editSync = createDebouncedTask(syncNotifications, EDIT_DEBOUNCE_MS);

  function dismissSessionAlerts() {
    notifier.dismissSessionAlerts().catch((error) => logError('dismissSessionAlerts', error));
  }

  function handleDeviceChange(state, previousState) {
    if (state.clockRevision !== previousState.clockRevision) {
      // Android does not re-arm alarms after a time zone change, so everything is rescheduled.
      scheduledJsonById.clear();
      dismissSessionAlerts();
    }
    syncNotifications();
  }

  notifier.registerForegroundHandler();
  dismissSessionAlerts();
  syncNotifications();
  return combineCleanups([
    stores.session.subscribe(syncNotifications),
    stores.entitlement.subscribe(syncNotifications),
    stores.device.subscribe(handleDeviceChange),
    stores.permission.subscribe((state, previousState) => {
      if (state.permission !== previousState.permission) syncNotifications();
    }),
    stores.routines.subscribe(editSync.schedule),
    stores.settings.subscribe(editSync.schedule),
    editSync.cancel,
  ]);
}
