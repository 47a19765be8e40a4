import { createFakeServices } from '../fakes/services';
import { installFakeClock } from '../support/clock';
import { createServicesAtReminderLimit } from '../support/reminders';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS, setForeground, suspendApp } from '../support/time';

installFakeClock();

async function launchWithReminder(permission = 'granted') {
  const app = await launchStores(createFakeServices({ notifier: { permission } }));
  const routineId = app.findRoutine('Morning').id;
  app.routineActions.changeSchedule(routineId, { enabled: true, weekdays: [1] });
  await advanceTime(EDIT_DEBOUNCE_MS);
  return { ...app, routineId, notifier: app.services.notifier };
}

test('renaming a routine updates its reminder', async () => {
  const { routineActions, routineId, notifier } = await launchWithReminder();

  routineActions.updateRoutine(routineId, { name: 'Dawn' });
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(notifier.listRequests()).toMatchObject([{ title: 'Dawn is ready when you are.' }]);
});

test('deleting a routine cancels its reminder', async () => {
  const { routineActions, routineId, notifier } = await launchWithReminder();

  routineActions.deleteRoutine(routineId);
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(notifier.listRequests()).toEqual([]);
});

test('restoring a routine schedules its reminder again', async () => {
  const { routineActions, routineId, notifier, runToastAction } = await launchWithReminder();
  routineActions.deleteRoutine(routineId);
  await advanceTime(EDIT_DEBOUNCE_MS);

  runToastAction();
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(notifier.listRequests()).toMatchObject([{ title: 'Morning is ready when you are.' }]);
});

test('an edit reaches the notifier at once when the app leaves the foreground', async () => {
  const { routineActions, routineId, notifier, services } = await launchWithReminder();

  routineActions.changeSchedule(routineId, { weekdays: [5], timeLocal: '21:15' });
  await setForeground(services, false);

  expect(notifier.listRequests()).toMatchObject([
    { repeatWeekly: { weekday: 5, hour: 21, minute: 15 } },
  ]);
});

test('the stored notificationIds are the ids of the pending requests', async () => {
  const { routineActions, routineId, notifier, services } = await launchWithReminder();

  routineActions.changeSchedule(routineId, { weekdays: [2, 4] });
  await advanceTime(EDIT_DEBOUNCE_MS);

  const [{ notificationIds }] = services.storage.getValue('schedules');
  expect(notificationIds).toHaveLength(2);
  expect(notificationIds).toEqual(await notifier.listScheduledIds());
});

test('an edit that changes no reminder schedules nothing', async () => {
  const { routineActions, routineId, notifier } = await launchWithReminder();
  jest.spyOn(notifier, 'schedule');

  routineActions.addStep(routineId);
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('each foreground reschedules reminders, so they follow a time zone change', async () => {
  const { notifier, services } = await launchWithReminder();
  const [reminder] = notifier.listRequests();
  jest.spyOn(notifier, 'schedule');

  await suspendApp(services, 1000);

  expect(notifier.schedule.mock.calls).toEqual([[reminder]]);
});

test('permission granted in system settings schedules the reminder on return', async () => {
  const { notifier, services } = await launchWithReminder('denied');

  notifier.setPermission('granted');
  await suspendApp(services, 1000);

  expect(notifier.listRequests()).toHaveLength(1);
});

test('a stored reminder never causes a permission request', async () => {
  const { notifier, services } = await launchWithReminder('undetermined');

  await suspendApp(services, 1000);

  expect(notifier.permissionRequestCount).toBe(0);
});

test('a notifier with a higher maxPendingCount is not held to the iOS limit', async () => {
  const app = await launchStores(createServicesAtReminderLimit({ maxPendingCount: 480 }));

  app.routineActions.changeSchedule(app.findRoutine('Routine 1').id, { enabled: true });
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(app.services.notifier.listRequests()).toHaveLength(45);
});

test('a restored reminder that exceeds the limit is turned off with a message', async () => {
  const app = await launchStores(createServicesAtReminderLimit());
  const routineId = app.findRoutine('Routine 2').id;
  app.routineActions.deleteRoutine(routineId);
  app.routineActions.changeSchedule(app.findRoutine('Routine 1').id, { enabled: true });

  app.runToastAction();

  const { schedules } = app.stores.routines.getState();
  expect(schedules.filter((schedule) => !schedule.enabled)).toMatchObject([{ routineId }]);
  expect(app.getToast().message).toMatch('can’t hold more reminders');
});
