import * as Notifications from 'expo-notifications';

import { notifierService } from '../../src/services/notifierService';
import { createEmitter } from '../fakes/emitter';

jest.mock('expo-notifications', () =>
  require('../fakes/expoNotifications').createExpoNotificationsMock(),
);

const RUN_LINK = 'tidestep://run/1';
const REMINDER = buildNotification('reminder:1:daily', { category: 'reminder', link: RUN_LINK });
const STEP_ALERT = buildNotification('session:step:1', {
  category: 'step',
  link: 'tidestep://player',
});

function buildNotification(identifier, data) {
  return { date: 1000, request: { identifier, content: { data } } };
}

/** Like the native module, keeps the last response until it is cleared. */
function mockResponses() {
  const responses = createEmitter();
  const setLastResponse = (response) =>
    Notifications.getLastNotificationResponse.mockReturnValue(response);
  setLastResponse(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => ({
    remove: responses.addListener(listener),
  }));

  return function tapNotification(notification) {
    setLastResponse({ notification });
    responses.emitEvent({ notification });
  };
}

test.each([
  ['presents a reminder', REMINDER, true],
  ['suppresses the banner and sound of a step alert', STEP_ALERT, false],
])('the foreground handler %s', async (description, notification, isPresented) => {
  notifierService.registerForegroundHandler();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(notification)).toEqual({
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  });
});

test('dismissSessionAlerts leaves reminders and the Android group summary', async () => {
  const groupSummary = buildNotification('expo-notifications://foreign_notifications?id=0', {});
  const notifications = [REMINDER, groupSummary, STEP_ALERT];
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(notifications);

  await notifierService.dismissSessionAlerts();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['session:step:1']]);
});

describe('addResponseListener', () => {
  test('delivers the launch tap once when it also arrives as an event', () => {
    const tapNotification = mockResponses();
    const listener = jest.fn();
    tapNotification(REMINDER);

    notifierService.addResponseListener(listener);
    expect(listener).toHaveBeenCalledWith(RUN_LINK);
    tapNotification(REMINDER);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers a tap on each occurrence of a repeating reminder', () => {
    const tapNotification = mockResponses();
    const listener = jest.fn();
    notifierService.addResponseListener(listener);

    tapNotification(REMINDER);
    tapNotification({ ...REMINDER, date: 2000 });

    expect(listener.mock.calls).toEqual([[RUN_LINK], [RUN_LINK]]);
  });

  test('does not replay a tap to a later listener', () => {
    const tapNotification = mockResponses();
    const laterListener = jest.fn();
    notifierService.addResponseListener(jest.fn());
    tapNotification(REMINDER);

    notifierService.addResponseListener(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  test('returns a function that removes the listener', () => {
    const tapNotification = mockResponses();
    const listener = jest.fn();
    const removeListener = notifierService.addResponseListener(listener);

    removeListener();
    tapNotification(REMINDER);

    expect(listener).not.toHaveBeenCalled();
  });
});
