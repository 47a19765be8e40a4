import { formatTimestamp } from '../../src/domain/time';
import { createFakeServices } from '../fakes/services';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { flushPromises, shiftClock } from '../support/time';

installFakeClock();

function getEntitlement({ stores }) {
  return stores.entitlement.getState().entitlement;
}

test.each(['unavailable', 'slow'])(
  'launch completes with cached Pro while billing is %s',
  async (billingMode) => {
    const app = await launchStores(createFakeServices({ plan: 'yearly', billingMode }));

    expect(getEntitlement(app)).toMatchObject({ isPro: true, checkedAt: null });
  },
);

test('a double tap buys once', async () => {
  const { services, stores } = await launchStores();
  const purchaseSpy = jest.spyOn(services.billing, 'purchase');
  const { purchasePlan } = stores.entitlement.getState();

  await Promise.all([purchasePlan('yearly'), purchasePlan('yearly')]);

  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

test('an answer that was requested before a purchase does not revoke it', async () => {
  const services = createFakeServices();
  let resolveRequest;
  services.billing.getEntitlement = () =>
    new Promise((resolve) => {
      resolveRequest = resolve;
    });
  const app = await launchStores(services);
  await app.stores.entitlement.getState().purchasePlan('monthly');

  resolveRequest({ isPro: false, plan: 'none', expiresAt: null });
  await flushPromises();

  expect(getEntitlement(app).isPro).toBe(true);
});

test('restorePurchases stores checkedAt', async () => {
  const { services, stores } = await launchStores();
  shiftClock(5000);

  await stores.entitlement.getState().restorePurchases();
  await flushPromises();

  expect(services.storage.getValue('entitlement').checkedAt).toBe(formatTimestamp(Date.now()));
});

describe('after Pro expires', () => {
  let app;

  beforeEach(async () => {
    app = await launchStores(createFakeServices({ plan: 'monthly' }));
    app.routineActions.updateRoutine(app.findRoutine('Morning').id, { chimePackId: 'marimba' });
    app.stores.settings.getState().updateSettings({ appIcon: 'honey', defaultMaterial: 'sand' });
    await app.startRoutine('Morning');
    expect(app.services.appIcon.currentIconId).toBe('honey');
    await app.services.billing.expireEntitlement();
    await flushPromises();
  });

  function playStepChime() {
    app.sessionActions.skipStep(0);
    return app.services.audio.playChime.mock.lastCall[0];
  }

  test('the default chime plays', () => {
    expect(playStepChime().chimePackId).toBe('droplet');
  });

  test('the app icon reverts', () => {
    expect(app.services.appIcon.currentIconId).toBe('water');
  });

  test('a new routine uses water', () => {
    app.routineActions.createDraftRoutine();

    expect(app.findRoutine('My routine').materialId).toBe('water');
  });

  test('renewing brings the chime choice back', async () => {
    await app.stores.entitlement.getState().purchasePlan('monthly');

    expect(playStepChime().chimePackId).toBe('marimba');
  });
});
