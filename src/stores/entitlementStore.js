import { createStore } from 'zustand/vanilla';

import { BILLING_ERROR_CODES } from '../domain/billingErrors';
import { BILLING_RESULT_MESSAGES } from '../domain/billingText';
import { DEFAULT_ENTITLEMENT } from '../domain/defaults';
import { STORAGE_KEYS } from '../domain/storageKeys';
import { formatTimestamp } from '../domain/time';
import { logError } from '../utils/logError';

function getErrorResult(operation, error) {
  if (error.code === BILLING_ERROR_CODES.CANCELLED) return 'cancelled';
  if (error.code === BILLING_ERROR_CODES.STORE_UNAVAILABLE) return 'unavailable';
  logError(operation, error);
  return 'error';
}

export function createEntitlementStore(stores, { billing, clock }) {
  return createStore((set, get) => {
    const { showToast } = stores.toast.getState();

    /** Runs one billing operation at a time, and shows the message for the result of `task`. */
    async function runOperation(operation, task) {
      if (get().activeOperation) return;

      set({ activeOperation: operation });
      const result = await task().catch((error) => getErrorResult(operation, error));
      set({ activeOperation: null });

      const message = BILLING_RESULT_MESSAGES[result];
      if (message) showToast({ message });
    }

    return {
      entitlement: DEFAULT_ENTITLEMENT,
      /** null, 'purchase' or 'restore'. */
      activeOperation: null,
      isPurchasePending: false,
      /** The function that opened Paywall. Paywall calls it once Pro is granted. */
      gatedAction: null,

      setGatedAction: (gatedAction) => set({ gatedAction }),

      /** Caches a successful billing answer. */
      applyEntitlement({ isPro, plan, expiresAt }) {
        const isUpgrade = isPro && !get().entitlement.isPro;
        const entitlement = {
          isPro,
          plan,
          expiresAt,
          checkedAt: formatTimestamp(clock.getNowMs()),
        };
        if (plan !== get().entitlement.plan) set({ isPurchasePending: false });
        stores.repository.writeValue(STORAGE_KEYS.entitlement, entitlement);
        set({ entitlement });
        if (isUpgrade) showToast({ message: 'Tidestep Pro is on.' });
      },

      /** On a rejection the cached entitlement stays in force. */
      async refreshEntitlement() {
        const cachedEntitlement = get().entitlement;
        try {
          const entitlement = await billing.getEntitlement();
          // A purchase that completed during the request is newer than this answer.
          if (get().entitlement === cachedEntitlement) get().applyEntitlement(entitlement);
        } catch (error) {
          if (error.code !== BILLING_ERROR_CODES.STORE_UNAVAILABLE) {
            logError('getEntitlement', error);
          }
        }
      },

      purchasePlan: (planId) =>
        runOperation('purchase', async () => {
          const { status, entitlement } = await billing.purchase(planId);
          if (status === 'pending') set({ isPurchasePending: true });
          else get().applyEntitlement(entitlement);
          return status;
        }),

      restorePurchases: () =>
        runOperation('restore', async () => {
          const entitlement = await billing.restore();
          get().applyEntitlement(entitlement);
          return entitlement.isPro ? 'restored' : 'notFound';
        }),
    };
  });
}
