import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { BILLING_ERROR_CODES, createBillingError } from '../domain/billingErrors';
import { createSerialSync } from '../utils/createSerialSync';
import { createPlayAdapter } from './billing/playAdapter';
import { createStoreKitAdapter } from './billing/storeKitAdapter';

const { PURCHASE_ERROR, STORE_UNAVAILABLE } = BILLING_ERROR_CODES;

const PLAN_IDS = ['monthly', 'yearly', 'lifetime'];

let completedPurchaseCount = 0;

/** Returns null in a client that is built without modules/store-billing, such as Expo Go. */
function loadAdapter() {
  const nativeModule = requireOptionalNativeModule('StoreBilling');
  if (!nativeModule) return null;
  const createAdapter = Platform.OS === 'ios' ? createStoreKitAdapter : createPlayAdapter;
  return createAdapter(nativeModule);
}

/** Runs `operation(adapter)`. An error that the adapter does not map gets `defaultErrorCode`. */
async function callAdapter(operation, defaultErrorCode = STORE_UNAVAILABLE) {
  const adapter = loadAdapter();
  if (!adapter) throw createBillingError(STORE_UNAVAILABLE, 'Native module StoreBilling is absent');

  try {
    return await operation(adapter);
  } catch (error) {
    if (Object.values(BILLING_ERROR_CODES).includes(error.code)) throw error;
    const code = adapter.errorCodesByNativeCode[error.code] ?? defaultErrorCode;
    throw createBillingError(code, error.message, error);
  }
}

/** Resolves `{ id, priceText, trialDays, isFamilyShareable }` for each plan that is on sale. */
async function getPlans() {
  const plans = await callAdapter((adapter) => adapter.getPlans());
  if (plans.length === 0) throw createBillingError(STORE_UNAVAILABLE, 'No plan is on sale');
  return PLAN_IDS.flatMap((planId) => plans.filter((plan) => plan.id === planId));
}

/** Resolves `{ status: 'purchased', entitlement }` or `{ status: 'pending' }`. */
async function purchase(planId) {
  if (!PLAN_IDS.includes(planId)) {
    throw createBillingError(PURCHASE_ERROR, `Unknown planId "${planId}"`);
  }
  const result = await callAdapter((adapter) => adapter.purchase(planId), PURCHASE_ERROR);
  if (result.status === 'purchased') completedPurchaseCount += 1;
  return result;
}

/** Resolves `{ isPro, plan, expiresAt }`. Rejects when the app store gives no successful answer. */
async function getEntitlement() {
  const initialPurchaseCount = completedPurchaseCount;
  const entitlement = await callAdapter((adapter) => adapter.getEntitlement());
  // Offline, both app stores answer without an error from a cache that can lack the latest renewal.
  // A product request does report a failure, so it must succeed before Pro is withdrawn.
  if (!entitlement.isPro) await getPlans();
  // An answer that was requested before a purchase completed would revoke that purchase.
  return completedPurchaseCount === initialPurchaseCount ? entitlement : getEntitlement();
}

/** Like getEntitlement, but it can prompt for credentials, so it requires a user's tap. */
async function restore() {
  await callAdapter((adapter) => adapter.syncPurchases());
  return getEntitlement();
}

/**
 * Calls `listener(entitlement)` after the app store reports a change, such as the approval of a
 * pending purchase. Returns the unsubscribe function.
 */
function addEntitlementListener(listener) {
  let isSubscribed = true;
  const requestNotification = createSerialSync('notifyEntitlementListener', async () => {
    const entitlement = await getEntitlement();
    if (isSubscribed) listener(entitlement);
  });
  const subscription = loadAdapter()?.addUpdateListener(requestNotification);

  return () => {
    isSubscribed = false;
    subscription?.remove();
  };
}

export const billingService = {
  getPlans,
  purchase,
  restore,
  getEntitlement,
  addEntitlementListener,
};
