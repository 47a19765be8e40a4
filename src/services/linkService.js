import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

/** Calls `listener` with the launch URL, if any, and each later URL, once each. */
function addUrlListener(listener) {
  function consumeUrl(url) {
    Linking.clearInitialURL();
    listener(url);
  }

  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) consumeUrl(launchUrl);

  const subscription = Linking.addEventListener('url', ({ url }) => consumeUrl(url));
  return () => subscription.remove();
}

export const linkService = {
  addUrlListener,
  openSystemSettings: () => Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
};
