import { createFakeBilling } from '../../../dev/fakes/billing';
import { createFakeStorage } from '../../fakes/storage';
import { FREE_ENTITLEMENT } from '../../fakes/storeBillingModule';
import { installFakeClock } from '../../support/clock';

const listener = jest.fn();
let storage;

installFakeClock();

beforeEach(() => {
  listener.mockClear();
  storage = createFakeStorage();
});

test('getPlans lists monthly, yearly and lifetime', async () => {
  expect(await createFakeBilling({ storage }).getPlans()).toEqual([
    { id: 'monthly', priceText: '$2.99', trialDays: null, isFamilyShareable: false },
    { id: 'yearly', priceText: '$19.99', trialDays: 14, isFamilyShareable: false },
    { id: 'lifetime', priceText: '$49.99', trialDays: null, isFamilyShareable: true },
  ]);
});

test('a new account has nothing to restore', async () => {
  expect(await createFakeBilling({ storage }).restore()).toEqual(FREE_ENTITLEMENT);
});

test('the account owns initialPlan', async () => {
  const billing = createFakeBilling({ storage, initialPlan: 'lifetime' });

  expect(await billing.restore()).toEqual({ isPro: true, plan: 'lifetime', expiresAt: null });
});

test('a yearly purchase expires at the end of its trial', async () => {
  expect(await createFakeBilling({ storage }).purchase('yearly')).toEqual({
    status: 'purchased',
    entitlement: { isPro: true, plan: 'yearly', expiresAt: '2027-01-25T12:30:00.000Z' },
  });
});

test.each(['available', 'expired'])('a purchase in %s mode survives a reload', async (mode) => {
  const { entitlement } = await createFakeBilling({ storage, mode }).purchase('monthly');

  expect(await createFakeBilling({ storage, mode }).getEntitlement()).toEqual(entitlement);
});

test('slow mode answers after 3 seconds', async () => {
  createFakeBilling({ storage, mode: 'slow' }).purchase('monthly').then(listener);

  await jest.advanceTimersByTimeAsync(2999);
  expect(listener).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'unavailable mode rejects %s',
  async (method) => {
    const billing = createFakeBilling({ storage, mode: 'unavailable' });

    await expect(billing[method]('monthly')).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  },
);

test('refusing mode cancels a purchase', async () => {
  const billing = createFakeBilling({ storage, mode: 'refusing' });

  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'CANCELLED' });
});

test('a pending purchase grants nothing', async () => {
  const billing = createFakeBilling({ storage, mode: 'pending' });

  expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('approvePendingPurchase notifies listeners once per pending purchase', async () => {
  const billing = createFakeBilling({ storage, mode: 'pending' });
  billing.addEntitlementListener(listener);
  await billing.purchase('lifetime');

  await billing.approvePendingPurchase();
  await billing.approvePendingPurchase();

  expect(listener.mock.calls).toEqual([[{ isPro: true, plan: 'lifetime', expiresAt: null }]]);
});

test('expired mode withdraws an earlier purchase', async () => {
  const billing = createFakeBilling({ storage });
  await billing.purchase('monthly');

  billing.setMode('expired');

  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('expireEntitlement notifies listeners', async () => {
  const billing = createFakeBilling({ storage, initialPlan: 'yearly' });
  billing.addEntitlementListener(listener);

  await billing.expireEntitlement();

  expect(listener.mock.calls).toEqual([[FREE_ENTITLEMENT]]);
});

test('expireEntitlement overrides initialPlan after a reload', async () => {
  const options = { storage, initialPlan: 'yearly' };

  await createFakeBilling(options).expireEntitlement();

  expect(await createFakeBilling(options).getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('an unsubscribed listener is not notified', async () => {
  const billing = createFakeBilling({ storage });
  const unsubscribe = billing.addEntitlementListener(listener);

  unsubscribe();
  await billing.expireEntitlement();

  expect(listener).not.toHaveBeenCalled();
});
