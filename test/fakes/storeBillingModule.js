// Fakes of the two native modules in modules/store-billing, with the records that they return.

import { createEmitter } from './emitter';

export const FREE_ENTITLEMENT = { isPro: false, plan: 'none', expiresAt: null };

export function createNativeError(code) {
  return Object.assign(new Error(`Native error ${code}`), { code: String(code) });
}

/** Resolves after every promise callback that is already queued. It needs no fake timers. */
export function drainMicrotasks() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

function createModuleEvents(eventName) {
  const updates = createEmitter();
  return {
    addListener(name, listener) {
      if (name !== eventName) throw new Error(`Expected event "${eventName}", received "${name}"`);
      return { remove: updates.addListener(listener) };
    },
    emitUpdate(payload) {
      updates.emitEvent(payload);
      return drainMicrotasks();
    },
    getListenerCount: updates.getListenerCount,
    eventName,
  };
}

export function buildStoreKitProduct(planId, overrides) {
  const productId = `app.tidestep.pro.${planId}`;
  return { productId, displayPrice: '2,99 €', isFamilyShareable: false, ...overrides };
}

export function buildTransaction(planId, overrides) {
  return { productId: `app.tidestep.pro.${planId}`, isVerified: true, ...overrides };
}

export function createFakeStoreKitModule() {
  return {
    ...createModuleEvents('onTransactionUpdated'),
    getProducts: jest.fn(async (productIds) =>
      ['lifetime', 'monthly', 'yearly']
        .map((planId) => buildStoreKitProduct(planId))
        .filter(({ productId }) => productIds.includes(productId)),
    ),
    purchaseProduct: jest.fn(async (productId) => ({
      status: 'success',
      transaction: { productId, isVerified: true },
    })),
    getCurrentEntitlements: jest.fn(async () => []),
    finishVerifiedTransactions: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => {}),
  };
}

const PLAY_PRODUCT_IDS = { subs: 'app.tidestep.pro', inapp: 'app.tidestep.pro.lifetime' };

export function buildPricingPhase(price, billingPeriod, billingCycleCount = 0) {
  const priceAmountMicros = Math.round(price * 1e6);
  return { formattedPrice: `$${price}`, priceAmountMicros, billingPeriod, billingCycleCount };
}

export function buildPlayPurchase(productType, overrides) {
  return {
    productIds: [PLAY_PRODUCT_IDS[productType]],
    purchaseToken: `${productType}-token`,
    purchaseState: 1,
    isAcknowledged: false,
    ...overrides,
  };
}

/** A test edits `account`. `flowUpdate` overrides the event that ends a billing flow. */
export function createFakePlayModule() {
  const emitter = createModuleEvents('onPurchasesUpdated');
  const monthlyPhase = buildPricingPhase(2.99, 'P1M');
  const yearlyPhase = buildPricingPhase(19.99, 'P1Y');
  const trialPhase = buildPricingPhase(0, 'P2W', 1);
  const account = {
    purchases: [],
    flowUpdate: {},
    subscriptionOffers: [
      { basePlanId: 'yearly', offerToken: 'yearly-base', pricingPhases: [yearlyPhase] },
      { basePlanId: 'yearly', offerToken: 'trial', pricingPhases: [trialPhase, yearlyPhase] },
      { basePlanId: 'monthly', offerToken: 'monthly-base', pricingPhases: [monthlyPhase] },
    ],
  };

  return {
    ...emitter,
    account,
    queryProductDetails: jest.fn(async (productId, productType) => {
      if (productId !== PLAY_PRODUCT_IDS[productType]) return [];
      return productType === 'subs'
        ? [{ oneTimeFormattedPrice: null, subscriptionOffers: account.subscriptionOffers }]
        : [{ oneTimeFormattedPrice: '$49.99', subscriptionOffers: [] }];
    }),
    launchBillingFlow: jest.fn(async (productId) => {
      const purchases = [buildPlayPurchase(productId === PLAY_PRODUCT_IDS.subs ? 'subs' : 'inapp')];
      emitter.emitUpdate({ responseCode: 0, debugMessage: '', purchases, ...account.flowUpdate });
    }),
    queryPurchases: jest.fn(async (productType) =>
      account.purchases.filter(({ productIds }) => productIds[0] === PLAY_PRODUCT_IDS[productType]),
    ),
    acknowledgePurchase: jest.fn(async () => {}),
  };
}
