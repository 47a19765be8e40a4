import { BILLING_ERROR_CODES, createBillingError } from '../../domain/billingErrors';
import { formatTimestamp } from '../../domain/time';
import { logError } from '../../utils/logError';
import { selectEntitlement } from './entitlements';
import { getTrialDays } from './trialDays';

const { CANCELLED, PURCHASE_ERROR, STORE_UNAVAILABLE } = BILLING_ERROR_CODES;

// Monthly and yearly share one subscription group, so the App Store never bills both.
const PRODUCT_IDS = {
  monthly: 'app.tidestep.pro.monthly',
  yearly: 'app.tidestep.pro.yearly',
  lifetime: 'app.tidestep.pro.lifetime',
};

const ERROR_CODES_BY_NATIVE_CODE = {
  ERR_USER_CANCELLED: CANCELLED,
  ERR_NETWORK: STORE_UNAVAILABLE,
  ERR_PRODUCT_NOT_FOUND: STORE_UNAVAILABLE,
};

function getPlanId(productId) {
  return Object.keys(PRODUCT_IDS).find((planId) => PRODUCT_IDS[planId] === productId);
}

function createPlan(product) {
  const offer = product.introductoryOffer;
  // Eligibility belongs to the subscription group, so it is also true for a product with no offer.
  const hasTrial = product.isEligibleForIntroOffer && offer?.isFreeTrial;
  return {
    id: getPlanId(product.productId),
    priceText: product.displayPrice,
    trialDays: hasTrial ? getTrialDays(offer.period, offer.periodCount) : null,
    isFamilyShareable: product.isFamilyShareable,
  };
}

// `expirationMs` is never compared with the clock: it is in the past during a grace period.
function createOwnedPlan({ productId, expirationMs }) {
  return {
    plan: getPlanId(productId),
    expiresAt: expirationMs === undefined ? null : formatTimestamp(expirationMs),
  };
}

/** Maps the records of StoreBillingModule.swift to plans and entitlements. */
export function createStoreKitAdapter(nativeModule) {
  function grantTransactions(transactions) {
    const entitlement = selectEntitlement(transactions.map(createOwnedPlan));
    // Not awaited, so that it cannot delay Pro. The next getEntitlement call is the retry.
    nativeModule
      .finishVerifiedTransactions()
      .catch((error) => logError('finishVerifiedTransactions', error));
    return entitlement;
  }

  return {
    errorCodesByNativeCode: ERROR_CODES_BY_NATIVE_CODE,
    syncPurchases: () => nativeModule.syncTransactions(),

    async getEntitlement() {
      const transactions = await nativeModule.getCurrentEntitlements();
      const entitlement = grantTransactions(transactions.filter(({ isVerified }) => isVerified));
      if (!entitlement.isPro && transactions.some(({ isVerified }) => !isVerified)) {
        throw createBillingError(STORE_UNAVAILABLE, 'A current entitlement is unverified');
      }
      return entitlement;
    },

    async getPlans() {
      const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
      return products.map(createPlan);
    },

    async purchase(planId) {
      const { status, transaction } = await nativeModule.purchaseProduct(PRODUCT_IDS[planId]);
      if (status === 'pending') return { status: 'pending' };
      if (status !== 'success') {
        const code = status === 'userCancelled' ? CANCELLED : PURCHASE_ERROR;
        throw createBillingError(code, `purchaseProduct returned status "${status}"`);
      }
      if (!transaction.isVerified) {
        throw createBillingError(PURCHASE_ERROR, 'The purchased transaction is unverified');
      }
      return { status: 'purchased', entitlement: grantTransactions([transaction]) };
    },

    addUpdateListener(listener) {
      return nativeModule.addListener('onTransactionUpdated', listener);
    },
  };
}
