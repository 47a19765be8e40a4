import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { billingService } from '../../src/services/billingService';
import { logError } from '../../src/utils/logError';
import {
  buildPlayPurchase,
  buildTransaction,
  createFakePlayModule,
  createFakeStoreKitModule,
  createNativeError,
} from '../fakes/storeBillingModule';
import { listDeclaredFunctions, readSource } from '../support/nativeSource';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('../../src/utils/logError');

const LIFETIME_ENTITLEMENT = { isPro: true, plan: 'lifetime', expiresAt: null };

const { createNativeModule, queryMethod, lifetimeRecord, update, sourcePath } = Platform.select({
  ios: {
    createNativeModule: createFakeStoreKitModule,
    queryMethod: 'getCurrentEntitlements',
    lifetimeRecord: buildTransaction('lifetime'),
    update: {},
    sourcePath: 'ios/StoreBillingModule.swift',
  },
  android: {
    createNativeModule: createFakePlayModule,
    queryMethod: 'queryPurchases',
    lifetimeRecord: buildPlayPurchase('inapp'),
    update: { responseCode: 0, debugMessage: '', purchases: [buildPlayPurchase('inapp')] },
    sourcePath: 'android/src/main/java/app/tidestep/storebilling/StoreBillingModule.kt',
  },
});

const listener = jest.fn();
let nativeModule;

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule = createNativeModule();
  requireOptionalNativeModule.mockReturnValue(nativeModule);
});

test('importing the service does not load the native module', () => {
  jest.isolateModules(() => {
    require('../../src/services/billingService');

    expect(require('expo').requireOptionalNativeModule).not.toHaveBeenCalled();
  });
});

test('purchase rejects an unknown planId', async () => {
  await expect(billingService.purchase('weekly')).rejects.toMatchObject({
    code: 'PURCHASE_ERROR',
    message: 'Unknown planId "weekly"',
  });
});

test('getEntitlement discards an answer that was requested before a purchase completed', async () => {
  let resolveStaleQuery;
  const staleQuery = new Promise((resolve) => {
    resolveStaleQuery = resolve;
  });
  nativeModule[queryMethod].mockReturnValue(staleQuery);
  const entitlementPromise = billingService.getEntitlement();

  await billingService.purchase('lifetime');
  nativeModule[queryMethod].mockResolvedValue([lifetimeRecord]);
  resolveStaleQuery([]);

  expect(await entitlementPromise).toEqual(LIFETIME_ENTITLEMENT);
});

describe('without the native module', () => {
  beforeEach(() => {
    requireOptionalNativeModule.mockReturnValue(null);
  });

  test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects as unavailable',
    async (method) => {
      await expect(billingService[method]('yearly')).rejects.toMatchObject({
        code: 'STORE_UNAVAILABLE',
      });
    },
  );

  test('a listener can subscribe and unsubscribe', () => {
    const unsubscribe = billingService.addEntitlementListener(listener);

    expect(unsubscribe).not.toThrow();
  });
});

describe('addEntitlementListener', () => {
  test('reports the entitlement when a pending purchase is approved', async () => {
    billingService.addEntitlementListener(listener);
    nativeModule[queryMethod].mockResolvedValue([lifetimeRecord]);

    await nativeModule.emitUpdate(update);

    expect(listener.mock.calls).toEqual([[LIFETIME_ENTITLEMENT]]);
  });

  test('logs a failed query instead of reporting the free tier', async () => {
    billingService.addEntitlementListener(listener);
    nativeModule[queryMethod].mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await nativeModule.emitUpdate(update);

    expect(listener).not.toHaveBeenCalled();
    expect(logError).toHaveBeenCalledTimes(1);
  });

  test('unsubscribe removes the native listener', () => {
    const unsubscribe = billingService.addEntitlementListener(listener);

    unsubscribe();

    expect(nativeModule.getListenerCount()).toBe(0);
  });

  test('unsubscribe discards the result of a query in progress', async () => {
    const unsubscribe = billingService.addEntitlementListener(listener);
    const updatePromise = nativeModule.emitUpdate(update);

    unsubscribe();
    await updatePromise;

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the native source', () => {
  const source = readSource(`modules/store-billing/${sourcePath}`);

  test('declares the module name that the service loads', async () => {
    await billingService.getPlans();

    expect(source).toContain(`Name("${requireOptionalNativeModule.mock.lastCall[0]}")`);
  });

  test('declares the same functions as the fake', () => {
    const declaredNames = listDeclaredFunctions(source);
    const fakeNames = Object.keys(nativeModule).filter((name) =>
      jest.isMockFunction(nativeModule[name]),
    );

    expect(declaredNames.sort()).toEqual(fakeNames.sort());
  });

  test('declares the same event as the fake', () => {
    expect(source).toContain(`"${nativeModule.eventName}"`);
  });
});
