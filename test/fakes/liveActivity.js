/**
 * An in-memory liveActivityService. `activities` holds `{ id, sessionId, isActive, content }` for
 * each activity on the lock screen.
 */
export function createFakeLiveActivity() {
  let isEnabled = true;
  let error = null;
  let delayMs = 0;
  let nextId = 1;

  async function simulateNativeCall() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (error) throw error;
  }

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
    /** Every call rejects with `value` until it is set to null. */
    setError(value) {
      error = value;
    },
    setDelayMs(value) {
      delayMs = value;
    },
  };
  return fake;
}
