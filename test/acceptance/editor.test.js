import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { getControl, launchApp, pressButtons, pressControl, typeText } from '../support/app';
import { installFakeClock } from '../support/clock';
import { advanceTime, setForeground } from '../support/time';

installFakeClock();

test.each([
  ['500 ms later', () => advanceTime(500)],
  ['after Editor closes', () => pressButtons('Back')],
  ['from the background', (services) => setForeground(services, false)],
])('check 7: a renamed step survives a force quit %s', async (description, finishEditing) => {
  const { services, killApp } = await launchApp();
  await pressButtons('Edit Morning');
  await typeText('Step 2 name', 'Shower');
  await finishEditing(services);

  killApp();
  await launchApp(services);
  await pressButtons('Edit Morning');

  expect(screen.getByLabelText('Step 2 name')).toHaveDisplayValue('Shower');
});

test('check 10: with permission granted, a reminder set 1 minute ahead arrives', async () => {
  const { services } = await launchApp();
  await pressButtons('Edit Morning', 'Reminder time');
  await typeText('Minute', '31');
  await pressButtons('Done');

  await pressControl('Remind me', 'switch');
  await advanceTime(59000);
  expect(services.notifier.fireDueRequests()).toEqual([]);
  await advanceTime(1000);

  expect(services.notifier.fireDueRequests()).toMatchObject([
    { title: 'Morning is ready when you are.' },
  ]);
});

test('check 10: with permission denied, the toggle reverts and the note shows', async () => {
  await launchApp(createFakeServices({ notifier: { promptAnswer: 'denied' } }));
  await pressButtons('Edit Morning');

  await pressControl('Remind me', 'switch');

  expect(getControl('Remind me', 'switch')).not.toBeChecked();
  expect(screen.getByText(/^Reminders need notifications/)).toBeVisible();
});
