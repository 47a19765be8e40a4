import { startAccessibilitySubscriber } from './accessibilitySubscriber';
import { startAppIconSubscriber } from './appIconSubscriber';
import { startAppStateSubscriber } from './appStateSubscriber';
import { startAutosaveSubscriber } from './autosaveSubscriber';
import { startBillingSubscriber } from './billingSubscriber';
import { combineCleanups } from '../utils/combineCleanups';
import { startKeepAwakeSubscriber } from './keepAwakeSubscriber';
import { startLiveActivitySubscriber } from './liveActivitySubscriber';
import { startNotificationSubscriber } from './notificationSubscriber';
import { startSessionTimerSubscriber } from './sessionTimerSubscriber';
import { startStepFeedbackSubscriber } from './stepFeedbackSubscriber';
import { startToastSubscriber } from './toastSubscriber';
import { startWidgetSubscriber } from './widgetSubscriber';

// The app state subscriber is first, because it advances the stored session for the others.
const START_FUNCTIONS = [
  startAppStateSubscriber,
  startAccessibilitySubscriber,
  startAppIconSubscriber,
  startAutosaveSubscriber,
  startBillingSubscriber,
  startKeepAwakeSubscriber,
  startLiveActivitySubscriber,
  startNotificationSubscriber,
  startSessionTimerSubscriber,
  startStepFeedbackSubscriber,
  startToastSubscriber,
  startWidgetSubscriber,
];

/** Starts every subscriber on hydrated stores, and returns a cleanup function. */
export function startSubscribers(stores, services) {
  return combineCleanups(
    START_FUNCTIONS.map((startSubscriber) => startSubscriber(stores, services)),
  );
}
