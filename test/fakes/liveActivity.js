import { createNativeCallSimulator } from './nativeCalls';

/**
 * An in-memory liveActivityService. `activities` holds `{ id, sessionId, isActive, content }` for
 * each activity on the lock screen.
 */
export function createFakeLiveActivity() {
  const { simulateNativeCall, setDelayMs, setError } = createNativeCallSimulator();
  let isEnabled = true;
  let nextId = 1;

  const fake = {
    activities: [],
    updateCount: 0,

    async isEnabled() {
      await simulateNativeCall();
      return isEnabled;
    },
    async listActivities() {
      await simulateNativeCall();
      return fake.activities.map(({ id, sessionId, isActive }) => ({ id, sessionId, isActive }));
    },
    async startActivity(sessionId, content) {
      await simulateNativeCall();
      if (!isEnabled) throw new Error('startActivity was called while isEnabled is false');
      fake.activities.push({ id: `activity-${nextId++}`, sessionId, isActive: true, content });
    },
    async updateActivity(activityId, content) {
      await simulateNativeCall();
      fake.updateCount += 1;
      fake.activities = fake.activities.map((activity) =>
        activity.id === activityId ? { ...activity, content } : activity,
      );
    },
    async endActivity(activityId) {
      await simulateNativeCall();
      fake.activities = fake.activities.filter(({ id }) => id !== activityId);
    },

    setEnabled(value) {
      isEnabled = value;
    },
    setDelayMs,
    setError,
  };
  return fake;
}
