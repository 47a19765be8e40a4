import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { linkService } from '../../src/services/linkService';
import { createEmitter } from '../fakes/emitter';

jest.mock('expo-linking');

const RUN_LINK = 'tidestep://run/1';

/** Like the native module, keeps every received URL as the linking URL until it is cleared. */
function mockUrls() {
  const urls = createEmitter();
  Linking.getLinkingURL.mockReturnValue(null);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  Linking.addEventListener.mockImplementation((type, listener) => ({
    remove: urls.addListener(listener),
  }));

  return function openUrl(url) {
    Linking.getLinkingURL.mockReturnValue(url);
    urls.emitEvent({ url });
  };
}

test('the launch URL is delivered once, also after a second subscription', () => {
  const openUrl = mockUrls();
  const listener = jest.fn();
  openUrl(RUN_LINK);

  linkService.addUrlListener(listener);
  linkService.addUrlListener(listener);

  expect(listener.mock.calls).toEqual([[RUN_LINK]]);
});

test('each URL opened while running is delivered once, also after a second subscription', () => {
  const openUrl = mockUrls();
  const listener = jest.fn();
  linkService.addUrlListener(listener);

  openUrl(RUN_LINK);
  openUrl(RUN_LINK);
  linkService.addUrlListener(listener);

  expect(listener.mock.calls).toEqual([[RUN_LINK], [RUN_LINK]]);
});

test('a removed listener receives no URL', () => {
  const openUrl = mockUrls();
  const listener = jest.fn();
  const removeListener = linkService.addUrlListener(listener);

  removeListener();
  openUrl(RUN_LINK);

  expect(listener).not.toHaveBeenCalled();
});

test('openSubscriptionSettings opens the subscriptions page of the platform', async () => {
  await linkService.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' })),
  );
});
