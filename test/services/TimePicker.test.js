import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildRunLink } from '../../src/domain/links';
import TimePicker from '../../src/services/TimePicker';
import { createFakeServices } from '../fakes/services';
import { getControl, launchApp, pressButtons } from '../support/app';
import { installFakeClock } from '../support/clock';
import { suspendApp } from '../support/time';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

installFakeClock();

async function openTimePicker() {
  const app = await launchApp({ ...createFakeServices(), TimePicker });
  await pressButtons('Edit Morning', 'Reminder time');
  return app;
}

function queryPickerProps() {
  return screen.UNSAFE_queryByType(DateTimePicker)?.props;
}

async function selectTime(hour, minute) {
  const { value, onValueChange } = queryPickerProps();
  const date = new Date(value);
  date.setHours(hour, minute);
  await act(async () => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}

test('the picker opens at the reminder time', async () => {
  await openTimePicker();

  const { mode, value } = queryPickerProps();

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 7, 30]);
});

test('a selection sets the reminder time', async () => {
  await openTimePicker();

  await selectTime(0, 5);

  expect(getControl('Reminder time')).toHaveTextContent('12:05 AM');
});

test('a selection closes the Android dialog and leaves the iOS sheet open', async () => {
  await openTimePicker();

  await selectTime(8, 0);

  expect(queryPickerProps() !== undefined).toBe(Platform.OS === 'ios');
});

test('closing the picker without a selection keeps the time', async () => {
  await openTimePicker();
  const closePicker = Platform.select({
    ios: () => pressButtons('Done'),
    android: () => act(async () => queryPickerProps().onDismiss()),
  });

  await closePicker();

  expect(queryPickerProps()).toBeUndefined();
  expect(getControl('Reminder time')).toHaveTextContent('7:30 AM');
});

test('the picker closes when a link opens Player', async () => {
  const { services } = await openTimePicker();
  const [routine] = services.storage.getValue('routines');

  await act(async () => services.links.openUrl(buildRunLink(routine.id)));

  expect(queryPickerProps()).toBeUndefined();
});

if (Platform.OS === 'android') {
  test('a render passes the same callbacks, because new ones reset the open dialog', async () => {
    const { services } = await openTimePicker();
    const { onValueChange, onDismiss } = queryPickerProps();

    services.notifier.setPermission('granted');
    await suspendApp(services, 1000);

    expect(queryPickerProps().onValueChange).toBe(onValueChange);
    expect(queryPickerProps().onDismiss).toBe(onDismiss);
  });
}
