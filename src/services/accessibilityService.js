import { AccessibilityInfo } from 'react-native';

import { logError } from '../utils/logError';

function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Calls `listener` with the current preferences and after each change. Returns a cleanup. */
function watchPreferences(listener) {
  async function reportPreferences() {
    try {
      listener({
        isReduceMotionEnabled: await AccessibilityInfo.isReduceMotionEnabled(),
        isScreenReaderEnabled: await AccessibilityInfo.isScreenReaderEnabled(),
      });
    } catch (error) {
      logError('reportPreferences', error);
    }
  }

  reportPreferences();
  const subscriptions = ['reduceMotionChanged', 'screenReaderChanged'].map((eventName) =>
    AccessibilityInfo.addEventListener(eventName, reportPreferences),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const accessibilityService = { announceMessage, watchPreferences };
