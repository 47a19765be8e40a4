import { requireOptionalNativeModule } from 'expo';

// modules/live-activity is linked into iOS builds only. Android and Expo Go get null.
const nativeModule = requireOptionalNativeModule('LiveActivity');

/** False when live activities are unavailable or turned off in the system settings. */
async function isEnabled() {
  return nativeModule?.isEnabled() ?? false;
}

/** Returns `{ id, sessionId, isActive }` for each activity, also those of an earlier process. */
async function listActivities() {
  return nativeModule?.listActivities() ?? [];
}

/** Requires `isEnabled()` and the foreground. */
async function startActivity(sessionId, { state, staleAtMs }) {
  await nativeModule.startActivity(sessionId, JSON.stringify(state), staleAtMs);
}

async function updateActivity(activityId, { state, staleAtMs }) {
  await nativeModule.updateActivity(activityId, JSON.stringify(state), staleAtMs);
}

async function endActivity(activityId) {
  await nativeModule.endActivity(activityId);
}

export const liveActivityService = {
  isEnabled,
  listActivities,
  startActivity,
  updateActivity,
  endActivity,
};
