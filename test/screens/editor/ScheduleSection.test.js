import { screen } from '@testing-library/react-native';

import { createStoredValues } from '../../../dev/scenarios/sampleData';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, pressButtons, pressControl } from '../../support/app';
import { buildRoutine, buildSchedule, buildSteps } from '../../support/builders';
import { installFakeClock } from '../../support/clock';
import { createServicesAtReminderLimit } from '../../support/reminders';
import { advanceTime, EDIT_DEBOUNCE_MS, suspendApp } from '../../support/time';

const PERMISSION_NOTE = /^Reminders need notifications/;
const PROMPT_DURATION_MS = 1000;

installFakeClock();

const getSwitch = () => getControl('Remind me', 'switch');
const pressSwitch = () => pressControl('Remind me', 'switch');

/** Opens Editor on a routine whose reminder is on for Monday at 07:00. */
async function openMondayReminder(serviceOverrides) {
  const routine = buildRoutine();
  const storedValues = createStoredValues({
    routines: [routine],
    steps: buildSteps(routine),
    schedules: [buildSchedule(routine)],
  });
  const services = createFakeServices({ storedValues, notifier: { permission: 'granted' } });
  await launchApp({ ...services, ...serviceOverrides });
  await pressButtons('Edit Morning');
  return services;
}

async function openPermissionPrompt(editorButtonName) {
  const { services } = await launchApp();
  await pressButtons(editorButtonName);
  services.notifier.setDelayMs(PROMPT_DURATION_MS);
  await pressSwitch();
  return services;
}

test.each([
  [1, 'Mon Tue Wed Thu Fri Sat Sun'],
  [7, 'Sun Mon Tue Wed Thu Fri Sat'],
])('a locale with firstWeekday %i lists %s', async (firstWeekday, expectedOrder) => {
  const locale = { getPreferences: () => ({ firstWeekday, uses24HourClock: false }) };
  await openMondayReminder({ locale });

  const labels = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

  expect(labels.map((label) => label.slice(0, 3)).join(' ')).toBe(expectedOrder);
});

test('the badge on the card shows the edited schedule', async () => {
  await openMondayReminder();

  await pressControl('Thursday', 'checkbox');
  await pressButtons('Back');

  expect(screen.getByText('Mon, Thu 7:00 AM')).toBeVisible();
});

test('turning the reminder off removes the badge', async () => {
  await openMondayReminder();

  await pressSwitch();
  await pressButtons('Back');

  expect(getControl('Start Morning')).not.toHaveTextContent(/7:00 AM/);
});

test('deselecting the last weekday turns the switch off', async () => {
  await openMondayReminder();

  await pressControl('Monday', 'checkbox');

  expect(getSwitch()).not.toBeChecked();
});

test('turning the switch on with no weekday selects all seven', async () => {
  await openMondayReminder();
  await pressControl('Monday', 'checkbox');

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(7);
});

test('permission revoked in system settings shows the note on return', async () => {
  const services = await openMondayReminder();

  services.notifier.setPermission('denied');
  await suspendApp(services, 1000);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(PERMISSION_NOTE)).toBeVisible();
});

describe('the note after a denied permission', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices({ notifier: { permission: 'denied' } });
    await launchApp(services);
    await pressButtons('Edit Morning');
    await pressSwitch();
    await pressButtons('Open settings');
  });

  test('opens the system settings', () => {
    expect(services.links.openedPages).toEqual(['settings']);
  });

  test('disappears once permission is granted there', async () => {
    services.notifier.setPermission('granted');
    await suspendApp(services, 1000);

    expect(screen.queryByText(PERMISSION_NOTE)).toBeNull();
  });
});

test('past the reminder limit the switch reverts with a note', async () => {
  await launchApp(createServicesAtReminderLimit());
  await pressButtons('Edit Routine 1');

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/^This phone can’t hold more reminders/)).toBeVisible();
});

describe('while the permission prompt is open', () => {
  test('the switch is on and no note shows', async () => {
    await openPermissionPrompt('Edit Morning');

    expect(getSwitch()).toBeChecked();
    expect(screen.queryByText(PERMISSION_NOTE)).toBeNull();
  });

  test('a second tap is ignored', async () => {
    const { notifier } = await openPermissionPrompt('Edit Morning');

    await pressSwitch();
    await advanceTime(PROMPT_DURATION_MS);

    expect(notifier.permissionRequestCount).toBe(1);
    expect(getSwitch()).toBeChecked();
  });

  test('discarding the new routine leaves no schedule in storage', async () => {
    const { storage } = await openPermissionPrompt('New routine');

    await pressButtons('Back');
    await advanceTime(PROMPT_DURATION_MS + EDIT_DEBOUNCE_MS);

    expect(storage.getValue('schedules')).toEqual([]);
  });
});
