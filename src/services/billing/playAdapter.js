import { BILLING_ERROR_CODES, createBillingError } from '../../domain/billingErrors';
import { logError } from '../../utils/logError';
import { selectEntitlement } from './entitlements';
import { LIFETIME_PRODUCT, listOffers, SUBSCRIPTION_PRODUCT } from './playProducts';

const { CANCELLED, PURCHASE_ERROR, STORE_UNAVAILABLE } = BILLING_ERROR_CODES;

const PRODUCTS = [SUBSCRIPTION_PRODUCT, LIFETIME_PRODUCT];

// A purchase record has neither a base plan nor an expiry; only Google's server API has them. So a
// queried subscription is reported as "monthly" with a null `expiresAt`, whatever its period.
const PLAN_IDS_BY_PRODUCT_ID = {
  [SUBSCRIPTION_PRODUCT.id]: 'monthly',
  [LIFETIME_PRODUCT.id]: 'lifetime',
};

/** Values of Purchase.PurchaseState. */
const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };

/** Values of BillingClient.BillingResponseCode. */
const RESPONSE_CODES = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

const ERROR_CODES_BY_RESPONSE_CODE = {
  [RESPONSE_CODES.USER_CANCELED]: CANCELLED,
  [RESPONSE_CODES.SERVICE_TIMEOUT]: STORE_UNAVAILABLE,
  [RESPONSE_CODES.FEATURE_NOT_SUPPORTED]: STORE_UNAVAILABLE,
  [RESPONSE_CODES.SERVICE_DISCONNECTED]: STORE_UNAVAILABLE,
  [RESPONSE_CODES.SERVICE_UNAVAILABLE]: STORE_UNAVAILABLE,
  // createBillingFlowError overrides this entry during a purchase.
  [RESPONSE_CODES.BILLING_UNAVAILABLE]: STORE_UNAVAILABLE,
  [RESPONSE_CODES.ITEM_UNAVAILABLE]: STORE_UNAVAILABLE,
  [RESPONSE_CODES.NETWORK_ERROR]: STORE_UNAVAILABLE,
};

const PURCHASES_UPDATED_EVENT = 'onPurchasesUpdated';

function isPurchased(purchase) {
  return purchase.purchaseState === PURCHASE_STATES.PURCHASED;
}

function isPending(purchase) {
  return purchase.purchaseState === PURCHASE_STATES.PENDING;
}

function filterByProduct(purchases, product) {
  return purchases.filter(({ productIds }) => productIds.includes(product.id));
}

function createBillingFlowError({ responseCode, debugMessage }) {
  // Once the product query has succeeded, BILLING_UNAVAILABLE means a declined payment.
  const isDeclined = responseCode === RESPONSE_CODES.BILLING_UNAVAILABLE;
  const code = isDeclined ? PURCHASE_ERROR : ERROR_CODES_BY_RESPONSE_CODE[responseCode];
  const message = `The billing flow ended with responseCode ${responseCode}: ${debugMessage}`;
  return createBillingError(code ?? PURCHASE_ERROR, message);
}

/** Maps the records of StoreBillingModule.kt to plans and entitlements. */
export function createPlayAdapter(nativeModule) {
  async function queryOffers(product) {
    const productRecords = await nativeModule.queryProductDetails(product.id, product.type);
    return productRecords.flatMap(listOffers);
  }

  // Google Play refunds a purchase that stays unacknowledged for three days. The calls are not
  // awaited, so that they cannot delay Pro. The next purchase query is the retry.
  function acknowledgePurchases(purchases) {
    for (const { isAcknowledged, purchaseToken } of purchases.filter(isPurchased)) {
      if (isAcknowledged) continue;
      nativeModule
        .acknowledgePurchase(purchaseToken)
        .catch((error) => logError('acknowledgePurchase', error));
    }
  }

  async function queryPurchases(product) {
    const purchases = await nativeModule.queryPurchases(product.type);
    acknowledgePurchases(purchases);
    return purchases;
  }

  /** Resolves `{ responseCode, debugMessage, purchases }` once the flow ends or cannot start. */
  function runBillingFlow(product, offerToken) {
    return new Promise((resolve) => {
      const subscription = nativeModule.addListener(PURCHASES_UPDATED_EVENT, (update) => {
        // An earlier pending purchase of the other product can complete during this flow.
        const isOtherProduct =
          update.purchases.length > 0 && filterByProduct(update.purchases, product).length === 0;
        if (!isOtherProduct) endFlow(update);
      });

      function endFlow(update) {
        subscription.remove();
        resolve(update);
      }

      nativeModule.launchBillingFlow(product.id, offerToken).catch((error) => {
        endFlow({ responseCode: Number(error.code), debugMessage: error.message, purchases: [] });
      });
    });
  }

  /** Resolves the account's purchases of `product` after a billing flow. */
  async function purchaseProduct(product, offerToken) {
    const update = await runBillingFlow(product, offerToken);
    if (![RESPONSE_CODES.OK, RESPONSE_CODES.ITEM_ALREADY_OWNED].includes(update.responseCode)) {
      throw createBillingFlowError(update);
    }
    acknowledgePurchases(update.purchases);
    // ITEM_ALREADY_OWNED carries no purchase. It also occurs while an earlier one is pending.
    const purchases =
      update.purchases.length > 0 ? update.purchases : await queryPurchases(product);
    return filterByProduct(purchases, product);
  }

  return {
    errorCodesByNativeCode: ERROR_CODES_BY_RESPONSE_CODE,
    // A purchase query already covers every device of the Google account.
    syncPurchases: async () => {},

    async getEntitlement() {
      const purchaseLists = await Promise.all(PRODUCTS.map(queryPurchases));
      const ownedPlans = purchaseLists
        .flat()
        .filter(isPurchased)
        .flatMap(({ productIds }) => productIds)
        .map((productId) => ({ plan: PLAN_IDS_BY_PRODUCT_ID[productId], expiresAt: null }));
      return selectEntitlement(ownedPlans);
    },

    async getPlans() {
      const offerLists = await Promise.all(PRODUCTS.map(queryOffers));
      return offerLists.flat().map(({ planId, priceText, trialDays }) => ({
        id: planId,
        priceText,
        trialDays,
        // Google Play's Family Library excludes in-app purchases.
        isFamilyShareable: false,
      }));
    },

    async purchase(planId) {
      const product = planId === 'lifetime' ? LIFETIME_PRODUCT : SUBSCRIPTION_PRODUCT;
      // Stale product details can make the billing flow fail, so they are queried again.
      const offers = await queryOffers(product);
      const offer = offers.find((candidate) => candidate.planId === planId);
      if (!offer) throw createBillingError(STORE_UNAVAILABLE, `No offer for planId "${planId}"`);

      const purchases = await purchaseProduct(product, offer.offerToken);
      if (purchases.some(isPurchased)) {
        return { status: 'purchased', entitlement: { isPro: true, plan: planId, expiresAt: null } };
      }
      if (purchases.some(isPending)) return { status: 'pending' };
      throw createBillingError(PURCHASE_ERROR, `No purchase of productId "${product.id}"`);
    },

    addUpdateListener(listener) {
      return nativeModule.addListener(PURCHASES_UPDATED_EVENT, ({ purchases }) => {
        if (purchases.some(isPurchased)) listener();
      });
    },
  };
}
