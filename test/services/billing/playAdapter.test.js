import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { billingService } from '../../../src/services/billingService';
import {
  buildPlayPurchase,
  createFakePlayModule,
  createNativeError,
  drainMicrotasks,
  FREE_ENTITLEMENT,
} from '../../fakes/storeBillingModule';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('../../../src/utils/logError');

const RESPONSE_CODES = {
  SERVICE_DISCONNECTED: -1,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};
const NETWORK_ERROR = createNativeError(RESPONSE_CODES.NETWORK_ERROR);
const PENDING_PURCHASE = buildPlayPurchase('inapp', { purchaseState: 2 });

let nativeModule;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule = createFakePlayModule();
  requireOptionalNativeModule.mockReturnValue(nativeModule);
});

function buildFailedUpdate(responseName) {
  return { responseCode: RESPONSE_CODES[responseName], purchases: [] };
}

describe('purchase', () => {
  test.each(['monthly', 'yearly', 'lifetime'])('grants the %s plan', async (plan) => {
    expect(await billingService.purchase(plan)).toEqual({
      status: 'purchased',
      entitlement: { isPro: true, plan, expiresAt: null },
    });
  });

  test('acknowledges the purchase', async () => {
    await billingService.purchase('lifetime');

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['inapp-token']]);
  });

  test('grants Pro when the acknowledgement fails', async () => {
    nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError(RESPONSE_CODES.ERROR));

    expect(await billingService.purchase('lifetime')).toMatchObject({ status: 'purchased' });
  });

  test('reports a PENDING purchase as pending', async () => {
    nativeModule.account.flowUpdate = { purchases: [PENDING_PURCHASE] };

    expect(await billingService.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  test.each([
    ['purchased', buildPlayPurchase('inapp')],
    ['pending', PENDING_PURCHASE],
  ])('resolves ITEM_ALREADY_OWNED as %s from the existing purchase', async (status, purchase) => {
    nativeModule.account.flowUpdate = buildFailedUpdate('ITEM_ALREADY_OWNED');
    nativeModule.account.purchases = [purchase];

    expect(await billingService.purchase('lifetime')).toMatchObject({ status });
  });

  test.each([
    ['USER_CANCELED', 'CANCELLED'],
    ['SERVICE_DISCONNECTED', 'STORE_UNAVAILABLE'],
    ['SERVICE_UNAVAILABLE', 'STORE_UNAVAILABLE'],
    ['NETWORK_ERROR', 'STORE_UNAVAILABLE'],
    ['BILLING_UNAVAILABLE', 'PURCHASE_ERROR'],
    ['ERROR', 'PURCHASE_ERROR'],
    ['ITEM_ALREADY_OWNED', 'PURCHASE_ERROR'],
  ])('maps a flow that ends with %s and no purchase to %s', async (responseName, code) => {
    nativeModule.account.flowUpdate = buildFailedUpdate(responseName);

    await expect(billingService.purchase('yearly')).rejects.toMatchObject({ code });
  });

  test.each([
    [RESPONSE_CODES.SERVICE_DISCONNECTED, 'STORE_UNAVAILABLE'],
    ['ERR_MISSING_ACTIVITY', 'PURCHASE_ERROR'],
  ])('maps the launch error %s to %s', async (nativeCode, code) => {
    nativeModule.launchBillingFlow.mockRejectedValue(createNativeError(nativeCode));

    await expect(billingService.purchase('yearly')).rejects.toMatchObject({ code });
  });

  test('keeps waiting when a purchase of the other product completes', async () => {
    nativeModule.account.flowUpdate = { purchases: [buildPlayPurchase('inapp')] };
    const resultPromise = billingService.purchase('yearly');
    await drainMicrotasks();

    nativeModule.emitUpdate({ responseCode: 0, purchases: [buildPlayPurchase('subs')] });

    expect(await resultPromise).toMatchObject({ entitlement: { plan: 'yearly' } });
  });

  test('removes its event listener after the flow', async () => {
    await billingService.purchase('yearly');

    expect(nativeModule.getListenerCount()).toBe(0);
  });
});

describe.each(['getEntitlement', 'restore'])('%s', (method) => {
  test('reports the free tier when the account owns nothing', async () => {
    expect(await billingService[method]()).toEqual(FREE_ENTITLEMENT);
  });

  test('reports any subscription as monthly with a null expiresAt', async () => {
    nativeModule.account.purchases = [buildPlayPurchase('subs')];

    const entitlement = await billingService[method]();

    expect(entitlement).toEqual({ isPro: true, plan: 'monthly', expiresAt: null });
  });

  test('prefers lifetime to a subscription', async () => {
    nativeModule.account.purchases = [buildPlayPurchase('subs'), buildPlayPurchase('inapp')];

    expect(await billingService[method]()).toMatchObject({ plan: 'lifetime' });
  });

  test('neither grants nor acknowledges a PENDING purchase', async () => {
    nativeModule.account.purchases = [PENDING_PURCHASE];

    expect(await billingService[method]()).toEqual(FREE_ENTITLEMENT);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('acknowledges only unacknowledged purchases', async () => {
    nativeModule.account.purchases = [
      buildPlayPurchase('subs'),
      buildPlayPurchase('inapp', { isAcknowledged: true }),
    ];

    await billingService[method]();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['subs-token']]);
  });

  test('reports Pro offline from a cached purchase', async () => {
    nativeModule.queryProductDetails.mockRejectedValue(NETWORK_ERROR);
    nativeModule.account.purchases = [buildPlayPurchase('subs')];

    expect(await billingService[method]()).toMatchObject({ isPro: true });
  });

  test('rejects offline instead of reporting the free tier', async () => {
    nativeModule.queryProductDetails.mockRejectedValue(NETWORK_ERROR);

    await expect(billingService[method]()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  });

  test.each(['subs', 'inapp'])('rejects when the %s query fails', async (failingType) => {
    nativeModule.queryPurchases.mockImplementation(async (productType) => {
      if (productType === failingType) throw createNativeError(RESPONSE_CODES.ERROR);
      return [];
    });

    await expect(billingService[method]()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  });
});

test('a cancelled flow does not call the entitlement listener', async () => {
  const listener = jest.fn();
  billingService.addEntitlementListener(listener);

  await nativeModule.emitUpdate(buildFailedUpdate('USER_CANCELED'));

  expect(listener).not.toHaveBeenCalled();
});
