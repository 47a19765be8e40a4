import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { billingService } from '../../../src/services/billingService';
import {
  buildPricingPhase,
  createFakePlayModule,
  createNativeError,
} from '../../fakes/storeBillingModule';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

let nativeModule;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule = createFakePlayModule();
  requireOptionalNativeModule.mockReturnValue(nativeModule);
});

function removeOffer(removedToken) {
  const { account } = nativeModule;
  account.subscriptionOffers = account.subscriptionOffers.filter(
    ({ offerToken }) => offerToken !== removedToken,
  );
}

test('getPlans lists each plan with its billed price and without Family Sharing', async () => {
  expect(await billingService.getPlans()).toEqual([
    { id: 'monthly', priceText: '$2.99', trialDays: null, isFamilyShareable: false },
    { id: 'yearly', priceText: '$19.99', trialDays: 14, isFamilyShareable: false },
    { id: 'lifetime', priceText: '$49.99', trialDays: null, isFamilyShareable: false },
  ]);
});

test('getPlans reports no trial when Google Play omits the offer', async () => {
  removeOffer('trial');

  const [, yearlyPlan] = await billingService.getPlans();

  expect(yearlyPlan).toMatchObject({ priceText: '$19.99', trialDays: null });
});

test('getPlans omits a base plan that is not on sale', async () => {
  removeOffer('monthly-base');

  expect(await billingService.getPlans()).toMatchObject([{ id: 'yearly' }, { id: 'lifetime' }]);
});

test('getPlans rejects as unavailable when there is no product', async () => {
  nativeModule.queryProductDetails.mockResolvedValue([]);

  await expect(billingService.getPlans()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
});

test.each([
  ['monthly', 'app.tidestep.pro', 'monthly-base'],
  ['yearly', 'app.tidestep.pro', 'trial'],
  ['lifetime', 'app.tidestep.pro.lifetime', null],
])('purchase of %s launches %s with offerToken %s', async (planId, productId, offerToken) => {
  await billingService.purchase(planId);

  expect(nativeModule.launchBillingFlow.mock.calls).toEqual([[productId, offerToken]]);
});

test('purchase selects the offer from fresh product details', async () => {
  await billingService.getPlans();
  removeOffer('trial');

  await billingService.purchase('yearly');

  expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith('app.tidestep.pro', 'yearly-base');
});

test('purchase never selects an offer with a discounted phase', async () => {
  nativeModule.account.subscriptionOffers.unshift({
    basePlanId: 'monthly',
    offerToken: 'discount',
    pricingPhases: [buildPricingPhase(0.99, 'P1M', 3), buildPricingPhase(2.99, 'P1M')],
  });

  await billingService.purchase('monthly');

  expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith('app.tidestep.pro', 'monthly-base');
});

test('purchase rejects as unavailable when the plan is not on sale', async () => {
  removeOffer('monthly-base');

  await expect(billingService.purchase('monthly')).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});

test('purchase rejects as unavailable when the product query gets BILLING_UNAVAILABLE', async () => {
  nativeModule.queryProductDetails.mockRejectedValue(createNativeError(3));

  await expect(billingService.purchase('monthly')).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});
