import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PLAYER_LINK } from '../domain/links';
import { MS_PER_SECOND } from '../domain/time';
import { ensureChannel, VIBRATION_PATTERN_MS } from './notificationChannels';

const IOS_MAX_PENDING_COUNT = 64;
// AlarmManager throws when an app sets more than 500 alarms.
const ANDROID_MAX_PENDING_COUNT = 480;
const MIN_LEAD_TIME_MS = 2000;
const DEFAULT_CHANNEL = { category: 'reminder', sound: 'droplet_step.wav', vibrate: true };

function isReminder(notification) {
  return notification.request.content.data?.category === 'reminder';
}

function isSessionAlert(notification) {
  return notification.request.content.data?.link === PLAYER_LINK;
}

/**
 * Android 13 reports 'denied' before the first prompt, so `canAskAgain` decides. It also reports
 * 'denied' with `granted` when notifications are disabled, which no prompt changes.
 */
function mapPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermission() {
  return mapPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  // Android shows the prompt only once a channel exists.
  await ensureChannel(DEFAULT_CHANNEL);
  const options = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
  return mapPermission(await Notifications.requestPermissionsAsync(options));
}

function buildTrigger({ fireAt, repeatWeekly, repeatDaily }) {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (repeatDaily) return { type: DAILY, ...repeatDaily };
  // ISO numbers Monday 1; expo-notifications numbers Sunday 1.
  if (repeatWeekly) {
    return { type: WEEKLY, ...repeatWeekly, weekday: (repeatWeekly.weekday % 7) + 1 };
  }
  // iOS truncates the date to seconds. Rounding up keeps the alert after the boundary.
  return { type: DATE, date: Math.ceil(fireAt / MS_PER_SECOND) * MS_PER_SECOND };
}

/** Schedules a request from buildNotificationRequests, replacing any with the same id. */
async function schedule(request) {
  const { id, title, body, category, link, sound, vibrate, fireAt } = request;
  // The library resolves on Android even without permission.
  const permission = await getPermission();
  if (permission !== 'granted') {
    throw new Error(`Cannot schedule ${id}: permission is ${permission}`);
  }

  // A date this close can be in the past when the system sees it, which iOS rejects.
  if (fireAt !== undefined && fireAt - Date.now() < MIN_LEAD_TIME_MS) {
    await cancel([id]);
    return;
  }

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { category, link },
      sound: sound ?? false,
      // On Android, content with no sound and no pattern suppresses its channel's vibration.
      ...(vibrate && { vibrate: VIBRATION_PATTERN_MS }),
      interruptionLevel: category === 'reminder' ? 'active' : 'timeSensitive',
    },
    trigger: { ...buildTrigger(request), channelId: await ensureChannel(request) },
  });
}

async function cancel(ids) {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Removes delivered session alerts from the notification center. */
async function dismissSessionAlerts() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  const alerts = notifications.filter(isSessionAlert);
  await Promise.all(
    alerts.map((alert) => Notifications.dismissNotificationAsync(alert.request.identifier)),
  );
}

/** In the foreground the app plays its own chime, so only reminders are presented. */
function registerForegroundHandler() {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: isReminder(notification),
      shouldShowList: isReminder(notification),
      shouldPlaySound: isReminder(notification),
      shouldSetBadge: false,
    }),
  });
}

/** Calls `listener(link)` once per tap, including the tap that launched the app. */
function addResponseListener(listener) {
  let lastResponseKey = null;

  function consumeResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    const responseKey = `${notification.request.identifier}@${notification.date}`;
    const link = notification.request.content.data?.link;
    if (link && responseKey !== lastResponseKey) listener(link);
    lastResponseKey = responseKey;
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) consumeResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  return () => subscription.remove();
}

export const notifierService = {
  maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
  getPermission,
  requestPermission,
  schedule,
  cancel,
  listScheduledIds,
  dismissSessionAlerts,
  registerForegroundHandler,
  addResponseListener,
};
