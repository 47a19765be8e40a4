import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CHIME_PACK_NAMES } from '../domain/catalog';

export const VIBRATION_PATTERN_MS = [0, 120];

const CHANNEL_VERSION = 1;
const CATEGORY_NAMES = {
  reminder: 'Reminders',
  step: 'Step changes',
  warning: 'One-minute heads-up',
  finish: 'Routine finished',
};

function formatChannelName({ category, sound, vibrate }) {
  const soundName = sound ? CHIME_PACK_NAMES[sound.split('_')[0]] : 'silent';
  return `${CATEGORY_NAMES[category]} (${soundName}${vibrate ? '' : ', no vibration'})`;
}

/**
 * Creates the Android channel for a request and returns its id, or undefined on iOS. A channel's
 * sound and vibration are fixed at creation, so each combination has its own channel.
 */
export async function ensureChannel({ category, sound, vibrate }) {
  if (Platform.OS !== 'android') return undefined;

  const channelId = `v${CHANNEL_VERSION}-${category}-${sound ?? 'silent'}-vibrate-${vibrate}`;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: formatChannelName({ category, sound, vibrate }),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
    // null selects no sound. An omitted key would select the system's default sound.
    sound,
    enableVibrate: vibrate,
    vibrationPattern: vibrate ? VIBRATION_PATTERN_MS : null,
  });
  return channelId;
}
