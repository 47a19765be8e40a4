import { createFakeAppIcon } from '../fakes/appIcon';
import { createFakeServices } from '../fakes/services';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { flushPromises, setForeground } from '../support/time';

installFakeClock();

describe('with changesInBackground, a selected icon', () => {
  let services;

  beforeEach(async () => {
    const appIcon = createFakeAppIcon({ changesInBackground: true });
    services = { ...createFakeServices({ plan: 'lifetime' }), appIcon };
    const { stores } = await launchStores(services);
    stores.settings.getState().updateSettings({ appIcon: 'honey' });
    await flushPromises();
  });

  test('is not applied in the foreground', () => {
    expect(services.appIcon.currentIconId).toBe('water');
  });

  test('is applied when the app leaves the foreground', async () => {
    await setForeground(services, false);

    expect(services.appIcon.currentIconId).toBe('honey');
  });
});
