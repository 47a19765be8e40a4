import { EMPTY_COLLECTIONS } from '../../src/domain/routineBundles';
import {
  createLimitRoutines,
  createNumberedRoutines,
  createSampleRoutines,
  createStoredValues,
} from './sampleData';

export const DEFAULT_SCENARIO_NAME = 'fresh';

function createHistoryValues() {
  return createStoredValues(createSampleRoutines(), { sessionCount: 240, hasGaps: true });
}

function createDailyHistoryValues(sessionCount) {
  return createStoredValues(createNumberedRoutines({ routineCount: 4, stepCount: 8 }), {
    sessionCount,
  });
}

/**
 * Every field is optional.
 *
 * - `createValues`: returns the values that storage holds at the first launch. Strings are raw text.
 * - `plan`: the plan that is owned and cached. `billingMode`: a mode of createFakeBilling.
 * - `permission`: the notification permission, which also selects the fake notifier on a phone.
 * - `readErrorKeyPrefix`: reads of keys with this prefix reject. `hasWriteError`: writes reject.
 */
export const SCENARIOS = {
  fresh: {},
  empty: { createValues: () => createStoredValues(EMPTY_COLLECTIONS) },
  pro: { plan: 'yearly' },
  history: { plan: 'yearly', permission: 'granted', createValues: createHistoryValues },
  'history-free': { permission: 'granted', createValues: createHistoryValues },
  'history-150': { plan: 'lifetime', createValues: () => createDailyHistoryValues(150) },
  'history-15000': { plan: 'lifetime', createValues: () => createDailyHistoryValues(15000) },
  limits: {
    plan: 'lifetime',
    permission: 'granted',
    createValues: () => createStoredValues(createLimitRoutines(), { sessionCount: 6 }),
  },
  'free-limit': {
    createValues: () => createStoredValues(createNumberedRoutines({ routineCount: 5 })),
  },
  'pro-expired': {
    plan: 'monthly',
    billingMode: 'expired',
    createValues: () =>
      createStoredValues(
        createNumberedRoutines({ routineCount: 8, materialId: 'honey', chimePackId: 'marimba' }),
      ),
  },
  'store-slow': { billingMode: 'slow' },
  'store-unavailable': { billingMode: 'unavailable' },
  'store-refusing': { billingMode: 'refusing' },
  'store-pending': { billingMode: 'pending' },
  'notifications-denied': { permission: 'denied' },
  'storage-corrupt': {
    createValues: () => ({
      ...createStoredValues(createSampleRoutines()),
      schedules: '[{"id":"0000',
    }),
  },
  'storage-newer': { createValues: () => ({ schemaVersion: 99 }) },
  'storage-read-error': { readErrorKeyPrefix: 'routines' },
  'storage-history-error': { createValues: createHistoryValues, readErrorKeyPrefix: 'sessions:' },
  'storage-write-error': { hasWriteError: true },
};
