import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { billingService } from '../../../src/services/billingService';
import { logError } from '../../../src/utils/logError';
import {
  buildStoreKitProduct,
  buildTransaction,
  createFakeStoreKitModule,
  createNativeError,
  FREE_ENTITLEMENT,
} from '../../fakes/storeBillingModule';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('../../../src/utils/logError');

const TRIAL_OFFER = { isFreeTrial: true, period: 'P2W', periodCount: 1 };
const UNAVAILABLE_ERROR = { code: 'STORE_UNAVAILABLE' };

let nativeModule;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  nativeModule = createFakeStoreKitModule();
  requireOptionalNativeModule.mockReturnValue(nativeModule);
});

describe('getPlans', () => {
  test('orders the plans as monthly, yearly, lifetime', async () => {
    const plans = await billingService.getPlans();

    expect(plans.map((plan) => plan.id)).toEqual(['monthly', 'yearly', 'lifetime']);
  });

  test('takes the price text and Family Sharing from the product', async () => {
    nativeModule.getProducts.mockResolvedValue([
      buildStoreKitProduct('lifetime', { displayPrice: '¥8,000', isFamilyShareable: true }),
    ]);

    expect(await billingService.getPlans()).toEqual([
      { id: 'lifetime', priceText: '¥8,000', trialDays: null, isFamilyShareable: true },
    ]);
  });

  test.each([
    [14, 'an eligible account and a free trial', true, TRIAL_OFFER],
    [null, 'an ineligible account', false, TRIAL_OFFER],
    [null, 'an eligible account and no offer', true, undefined],
    [null, 'a paid introductory offer', true, { ...TRIAL_OFFER, isFreeTrial: false }],
  ])('trialDays is %s for %s', async (trialDays, _, isEligibleForIntroOffer, introductoryOffer) => {
    nativeModule.getProducts.mockResolvedValue([
      buildStoreKitProduct('yearly', { isEligibleForIntroOffer, introductoryOffer }),
    ]);

    expect(await billingService.getPlans()).toMatchObject([{ trialDays }]);
  });

  test('rejects as unavailable when there is no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billingService.getPlans()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });
});

describe('purchase', () => {
  test.each(['monthly', 'yearly', 'lifetime'])('grants the %s plan', async (plan) => {
    expect(await billingService.purchase(plan)).toMatchObject({
      status: 'purchased',
      entitlement: { isPro: true, plan },
    });
  });

  test('finishes the transaction', async () => {
    await billingService.purchase('yearly');

    expect(nativeModule.finishVerifiedTransactions).toHaveBeenCalledTimes(1);
  });

  test('grants Pro and logs the error when finishing fails', async () => {
    nativeModule.finishVerifiedTransactions.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    expect(await billingService.purchase('yearly')).toMatchObject({ status: 'purchased' });
    expect(logError).toHaveBeenCalledTimes(1);
  });

  test('reports Ask to Buy as pending', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'pending' });

    expect(await billingService.purchase('yearly')).toEqual({ status: 'pending' });
  });

  test.each([
    ['CANCELLED', { status: 'userCancelled' }],
    ['PURCHASE_ERROR', { status: 'unknown' }],
    ['PURCHASE_ERROR', { status: 'success', transaction: { isVerified: false } }],
  ])('rejects with %s for the result %j', async (code, result) => {
    nativeModule.purchaseProduct.mockResolvedValue(result);

    await expect(billingService.purchase('yearly')).rejects.toMatchObject({ code });
  });

  test.each([
    ['ERR_USER_CANCELLED', 'CANCELLED'],
    ['ERR_NETWORK', 'STORE_UNAVAILABLE'],
    ['ERR_PRODUCT_NOT_FOUND', 'STORE_UNAVAILABLE'],
    ['ERR_STOREKIT', 'PURCHASE_ERROR'],
  ])('maps %s to %s', async (nativeCode, code) => {
    const cause = createNativeError(nativeCode);
    nativeModule.purchaseProduct.mockRejectedValue(cause);

    await expect(billingService.purchase('yearly')).rejects.toMatchObject({ code, cause });
  });
});

describe('getEntitlement', () => {
  test('reports the free tier when the account owns nothing', async () => {
    expect(await billingService.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test('keeps Pro in a grace period, when expiresAt is in the past', async () => {
    const expiresAt = '2020-01-01T00:00:00.000Z';
    const transaction = buildTransaction('monthly', { expirationMs: Date.parse(expiresAt) });
    nativeModule.getCurrentEntitlements.mockResolvedValue([transaction]);

    const entitlement = await billingService.getEntitlement();

    expect(entitlement).toEqual({ isPro: true, plan: 'monthly', expiresAt });
  });

  test('prefers lifetime to a subscription', async () => {
    const transactions = [buildTransaction('yearly'), buildTransaction('lifetime')];
    nativeModule.getCurrentEntitlements.mockResolvedValue(transactions);

    const entitlement = await billingService.getEntitlement();

    expect(entitlement).toEqual({ isPro: true, plan: 'lifetime', expiresAt: null });
  });

  test('rejects when the only transaction is unverified', async () => {
    const transaction = buildTransaction('lifetime', { isVerified: false });
    nativeModule.getCurrentEntitlements.mockResolvedValue([transaction]);

    await expect(billingService.getEntitlement()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  test('reports Pro offline from a cached transaction', async () => {
    nativeModule.getProducts.mockRejectedValue(createNativeError('ERR_NETWORK'));
    nativeModule.getCurrentEntitlements.mockResolvedValue([buildTransaction('yearly')]);

    expect(await billingService.getEntitlement()).toMatchObject({ isPro: true });
  });

  test('rejects offline instead of reporting the free tier', async () => {
    nativeModule.getProducts.mockRejectedValue(createNativeError('ERR_NETWORK'));

    await expect(billingService.getEntitlement()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  test('finishes transactions that arrived outside a purchase call', async () => {
    await billingService.getEntitlement();

    expect(nativeModule.finishVerifiedTransactions).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test('reads the entitlement after the sync', async () => {
    nativeModule.syncTransactions.mockImplementation(async () => {
      await Promise.resolve();
      nativeModule.getCurrentEntitlements.mockResolvedValue([buildTransaction('lifetime')]);
    });

    expect(await billingService.restore()).toMatchObject({ plan: 'lifetime' });
  });

  test('is the only call that prompts for credentials', async () => {
    await billingService.getPlans();
    await billingService.getEntitlement();
    await billingService.purchase('monthly');

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_USER_CANCELLED', 'CANCELLED'],
    ['ERR_STOREKIT', 'STORE_UNAVAILABLE'],
  ])('maps %s to %s', async (nativeCode, code) => {
    nativeModule.syncTransactions.mockRejectedValue(createNativeError(nativeCode));

    await expect(billingService.restore()).rejects.toMatchObject({ code });
  });
});
