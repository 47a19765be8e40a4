import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifierService } from '../../src/services/notifierService';
import { createFakeServices } from '../fakes/services';
import { NOW_MS } from '../support/builders';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS } from '../support/time';

jest.mock('expo-notifications', () =>
  require('../fakes/expoNotifications').createExpoNotificationsMock(),
);

const STEP_ALERT = {
  id: 'session:step:1',
  category: 'step',
  title: 'Wash until 7:37 AM',
  body: 'Morning · Step 2 of 4',
  link: 'tidestep://player',
  sound: 'glass_step.wav',
  vibrate: true,
  fireAt: NOW_MS + 120000,
};
const REMINDER = { ...STEP_ALERT, category: 'reminder', fireAt: undefined };

installFakeClock();
beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
});

/** Returns the request that expo-notifications receives. */
async function scheduleRequest(request) {
  await notifierService.schedule(request);
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

test('maxPendingCount is 64 on iOS only', () => {
  expect(notifierService.maxPendingCount).toBe(Platform.select({ ios: 64, android: 480 }));
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  // Android 13 before the first prompt.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  // Android 13 with the permission held and notifications disabled.
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermission maps %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifierService.getPermission()).toBe(expectedPermission);
});

test('requestPermission asks for alerts and sounds', async () => {
  expect(await notifierService.requestPermission()).toBe('granted');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
});

test('requestPermission creates a channel before the prompt on Android only', async () => {
  await notifierService.requestPermission();

  const [promptCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channelCallOrders = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelCallOrders.filter((callOrder) => callOrder < promptCallOrder)).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('schedule rejects without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await expect(notifierService.schedule(STEP_ALERT)).rejects.toThrow('permission is denied');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['before daylight saving starts', '2027-03-13T12:00:00-05:00'],
  ['on the day that it starts', '2027-03-14T03:30:00-04:00'],
  ['before it ends', '2027-11-06T12:00:00-04:00'],
])('a Monday 07:00 reminder set %s has no date or time zone', async (description, timestamp) => {
  jest.setSystemTime(Date.parse(timestamp));
  const app = await launchStores({ ...createFakeServices(), notifier: notifierService });
  const schedule = { enabled: true, weekdays: [1], timeLocal: '07:00' };

  app.routineActions.changeSchedule(app.findRoutine('Morning').id, schedule);
  await advanceTime(EDIT_DEBOUNCE_MS);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const { channelId, ...timeFields } = trigger;
  expect(timeFields).toEqual({ type: 'weekly', weekday: 2, hour: 7, minute: 0 });
});

test.each([
  [{ repeatWeekly: { weekday: 6, hour: 0, minute: 0 } }, { type: 'weekly', weekday: 7 }],
  [{ repeatWeekly: { weekday: 7, hour: 0, minute: 0 } }, { type: 'weekly', weekday: 1 }],
  [{ repeatDaily: { hour: 23, minute: 59 } }, { type: 'daily', hour: 23, minute: 59 }],
  [{ fireAt: NOW_MS + 2001 }, { type: 'date', date: NOW_MS + 3000 }],
])('%j becomes the trigger %j', async (timeFields, expectedTrigger) => {
  const { trigger } = await scheduleRequest({ ...REMINDER, ...timeFields });

  expect(trigger).toMatchObject(expectedTrigger);
});

test('a date under 2 seconds away only cancels the request that it replaces', async () => {
  expect(await scheduleRequest({ ...STEP_ALERT, fireAt: NOW_MS + 1999 })).toBeUndefined();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(STEP_ALERT.id);
});

test('schedule passes the id, text, sound and link', async () => {
  const { id, title, body, sound, category, link } = STEP_ALERT;

  expect(await scheduleRequest(STEP_ALERT)).toMatchObject({
    identifier: id,
    content: { title, body, sound, data: { category, link } },
  });
});

test.each([
  ['step', 'timeSensitive'],
  ['finish', 'timeSensitive'],
  ['reminder', 'active'],
])('a %s request has the interruption level %s', async (category, expectedLevel) => {
  const { content } = await scheduleRequest({ ...STEP_ALERT, category });

  expect(content.interruptionLevel).toBe(expectedLevel);
});

test.each([
  [true, [0, 120]],
  [false, undefined],
])('a silent alert with vibrate %s has the content pattern %j', async (vibrate, pattern) => {
  const { content } = await scheduleRequest({ ...STEP_ALERT, sound: null, vibrate });

  expect(content.sound).toBe(false);
  expect(content.vibrate).toEqual(pattern);
});

test.each([
  ['Step changes (Glass)', 'glass_step.wav', true],
  ['Step changes (Glass, no vibration)', 'glass_step.wav', false],
  // An omitted `sound` would select the system's default sound; null selects none.
  ['Step changes (silent)', null, true],
])('the trigger has the channel "%s" on Android only', async (name, sound, vibrate) => {
  const { trigger } = await scheduleRequest({ ...STEP_ALERT, sound, vibrate });

  const importance = Notifications.AndroidImportance.HIGH;
  const channel = expect.objectContaining({ name, importance, sound, enableVibrate: vibrate });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [[trigger.channelId, channel]] }),
  );
});

test('each category, sound and vibration setting has its own Android channel', async () => {
  const variants = [{}, { category: 'finish' }, { sound: 'droplet_step.wav' }, { vibrate: false }];

  for (const variant of variants) await scheduleRequest({ ...STEP_ALERT, ...variant });

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(new Set(channelIds).size).toBe(Platform.select({ ios: 0, android: 4 }));
});

test('listScheduledIds returns the identifier of each pending request', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);

  expect(await notifierService.listScheduledIds()).toEqual(['first']);
});
