import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'session';

export const keepAwakeService = {
  acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(LOCK_TAG),
};
