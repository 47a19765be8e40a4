import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { BILLING_ERROR_CODES, createBillingError } from '../../src/domain/billingErrors';

const STORAGE_KEY = 'fakeBilling';
const SLOW_DELAY_MS = 3000;
const TRIAL_DAYS = 14;

const PLANS = [
  { id: 'monthly', priceText: '$2.99', trialDays: null, isFamilyShareable: false },
  { id: 'yearly', priceText: '$19.99', trialDays: TRIAL_DAYS, isFamilyShareable: false },
  { id: 'lifetime', priceText: '$49.99', trialDays: null, isFamilyShareable: true },
];

/** Returns the end of the first period, which for the yearly plan is its trial. */
function getExpiresAt(plan) {
  if (plan === 'monthly') return addMonths(Date.now(), 1).toISOString();
  if (plan === 'yearly') return addDays(Date.now(), TRIAL_DAYS).toISOString();
  return null;
}

function createEntitlement(plan) {
  return { isPro: plan !== 'none', plan, expiresAt: getExpiresAt(plan) };
}

/**
 * Returns a fake of billingService. `storage` holds the entitlement across reloads; until it holds
 * one, the account owns `initialPlan`.
 *
 * | `mode`      | Behavior                                                    |
 * | ----------- | ----------------------------------------------------------- |
 * | available   | Every call succeeds.                                        |
 * | slow        | Every call succeeds after 3 seconds.                        |
 * | unavailable | Every call rejects with STORE_UNAVAILABLE.                  |
 * | refusing    | `purchase` rejects with CANCELLED.                          |
 * | pending     | `purchase` is pending until `approvePendingPurchase`.       |
 * | expired     | Only a purchase made in this mode grants an entitlement.    |
 */
export function createFakeBilling({ storage, mode = 'available', initialPlan = 'none' }) {
  const listeners = new Set();
  const initialEntitlement = createEntitlement(initialPlan);
  let currentMode = mode;
  let pendingPlanId = null;

  async function simulateRequest() {
    if (currentMode === 'unavailable') {
      throw createBillingError(BILLING_ERROR_CODES.STORE_UNAVAILABLE, 'mode is "unavailable"');
    }
    if (currentMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  async function readAccount() {
    const json = await storage.getItem(STORAGE_KEY);
    return json ? JSON.parse(json) : { entitlement: initialEntitlement, isRenewal: false };
  }

  async function savePlan(plan) {
    const entitlement = createEntitlement(plan);
    const isRenewal = currentMode === 'expired';
    await storage.setItem(STORAGE_KEY, JSON.stringify({ entitlement, isRenewal }));
    return entitlement;
  }

  function notifyListeners(entitlement) {
    listeners.forEach((listener) => listener(entitlement));
  }

  async function getEntitlement() {
    await simulateRequest();
    const { entitlement, isRenewal } = await readAccount();
    return currentMode === 'expired' && !isRenewal ? createEntitlement('none') : entitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      await simulateRequest();
      return PLANS;
    },

    async purchase(planId) {
      await simulateRequest();
      if (!PLANS.some((plan) => plan.id === planId)) {
        throw createBillingError(BILLING_ERROR_CODES.PURCHASE_ERROR, `Unknown planId "${planId}"`);
      }
      if (currentMode === 'refusing') {
        throw createBillingError(BILLING_ERROR_CODES.CANCELLED, 'mode is "refusing"');
      }
      if (currentMode === 'pending') {
        pendingPlanId = planId;
        return { status: 'pending' };
      }
      return { status: 'purchased', entitlement: await savePlan(planId) };
    },

    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setMode(nextMode) {
      currentMode = nextMode;
    },

    /** Does nothing when no purchase is pending. */
    async approvePendingPurchase() {
      if (pendingPlanId === null) return;
      const planId = pendingPlanId;
      pendingPlanId = null;
      notifyListeners(await savePlan(planId));
    },

    async expireEntitlement() {
      notifyListeners(await savePlan('none'));
    },
  };
}
