import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';

import { createLaunchEmitter } from './emitter';
import { createNativeCallSimulator } from './nativeCalls';

/** Returns the first time after `afterMs` at which `request` fires. */
function getNextFireMs({ fireAt, repeatWeekly, repeatDaily }, afterMs) {
  if (fireAt !== undefined) return fireAt;

  const { weekday, hour, minute } = repeatWeekly ?? repeatDaily;
  let date = set(afterMs, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
  while (date.getTime() <= afterMs || (weekday && getISODay(date) !== weekday)) {
    date = addDays(date, 1);
  }
  return date.getTime();
}

/**
 * An in-memory notifierService. `promptAnswer` is what the user chooses in the permission prompt,
 * which appears only while `permission` is 'undetermined'.
 */
export function createFakeNotifier({
  permission = 'undetermined',
  promptAnswer = 'granted',
  maxPendingCount = 64,
} = {}) {
  const entriesById = new Map();
  const responses = createLaunchEmitter();
  const { simulateNativeCall, setDelayMs, setError } = createNativeCallSimulator();
  let currentPermission = permission;

  const fake = {
    maxPendingCount,
    permissionRequestCount: 0,
    peakPendingCount: 0,

    async getPermission() {
      await simulateNativeCall();
      return currentPermission;
    },
    async requestPermission() {
      await simulateNativeCall();
      fake.permissionRequestCount += 1;
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
      return currentPermission;
    },
    async schedule(request) {
      await simulateNativeCall();
      if (currentPermission !== 'granted') throw new Error(`permission is ${currentPermission}`);
      entriesById.set(request.id, { request, nextFireMs: getNextFireMs(request, Date.now()) });
      fake.peakPendingCount = Math.max(fake.peakPendingCount, entriesById.size);
    },
    async cancel(ids) {
      await simulateNativeCall();
      ids.forEach((id) => entriesById.delete(id));
    },
    async listScheduledIds() {
      await simulateNativeCall();
      return [...entriesById.keys()];
    },
    dismissSessionAlerts: simulateNativeCall,
    registerForegroundHandler() {},
    addResponseListener: responses.addListener,

    listRequests: () => [...entriesById.values()].map((entry) => entry.request),

    /** Delivers and returns the requests that are due. Repeating ones stay scheduled. */
    fireDueRequests() {
      const dueEntries = [...entriesById.values()].filter(
        (entry) => entry.nextFireMs <= Date.now(),
      );
      for (const entry of dueEntries) {
        if (entry.request.fireAt !== undefined) entriesById.delete(entry.request.id);
        else entry.nextFireMs = getNextFireMs(entry.request, Date.now());
      }
      return dueEntries.map((entry) => entry.request);
    },
    tapNotification: (request) => responses.emitEvent(request.link),
    setPermission(value) {
      currentPermission = value;
    },
    setDelayMs,
    setError,
  };
  return fake;
}
