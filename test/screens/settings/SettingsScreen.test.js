import { fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, openTab, pressButtons, pressControl } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { buildSessionsAt, buildStoredMonths } from '../../support/storedData';
import { advanceTime, EDIT_DEBOUNCE_MS, suspendApp } from '../../support/time';

jest.mock('../../../src/utils/logError');

installFakeClock();

async function openSettings(options) {
  const { services } = await launchApp(createFakeServices(options));
  await openTab('Settings');
  return services;
}

async function readSavedSettings({ storage }) {
  await advanceTime(EDIT_DEBOUNCE_MS);
  return storage.getValue('settings');
}

test.each([
  ['Haptics', 'hapticsOn', true],
  ['One-minute heads-up', 'stepEndWarningOn', false],
])('the switch "%s" inverts %s, which starts as %s', async (label, fieldName, initialValue) => {
  const services = await openSettings();

  await pressControl(label, 'switch');

  expect(screen.getByRole('switch', { name: label, checked: !initialValue })).toBeOnTheScreen();
  expect(await readSavedSettings(services)).toMatchObject({ [fieldName]: !initialValue });
});

describe('chime volume', () => {
  test('dragging saves the volume and plays nothing', async () => {
    const services = await openSettings();

    fireEvent(
      screen.getByTestId('volume-slider', { includeHiddenElements: true }),
      'valueChange',
      35,
    );

    expect(await readSavedSettings(services)).toMatchObject({ chimeVolume: 0.35 });
    expect(services.audio.playChime).not.toHaveBeenCalled();
  });

  test('releasing plays one sample at that volume', async () => {
    const { audio } = await openSettings();

    fireEvent(
      screen.getByTestId('volume-slider', { includeHiddenElements: true }),
      'slidingComplete',
      35,
    );

    expect(audio.playChime.mock.calls).toEqual([[expect.objectContaining({ volume: 0.35 })]]);
  });

  test('a screen reader can lower it', async () => {
    const services = await openSettings();

    fireEvent(screen.getByLabelText('Chime volume'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(await readSavedSettings(services)).toMatchObject({ chimeVolume: 0.6 });
  });
});

describe('default material', () => {
  test('a Pro user’s choice is saved', async () => {
    const services = await openSettings({ plan: 'lifetime' });
    await pressButtons('Default material, Water');

    await pressControl('Sand', 'radio');

    expect(await readSavedSettings(services)).toMatchObject({ defaultMaterial: 'sand' });
  });

  test('a locked material opens Paywall instead', async () => {
    const services = await openSettings();
    await pressButtons('Default material, Water');

    await pressControl('Sand', 'radio');

    expect(screen.getByText(/\$49\.99/)).toBeOnTheScreen();
    expect(await readSavedSettings(services)).toMatchObject({ defaultMaterial: 'water' });
  });
});

describe('the Notifications row', () => {
  test.each([
    ['undetermined', 'Turn on', 'Allowed', []],
    ['denied', 'Off', 'Off', ['settings']],
    ['granted', 'Allowed', 'Allowed', ['settings']],
  ])(
    'with permission %s, a tap on "%s" shows "%s" and opens %j',
    async (permission, initialText, expectedText, expectedPages) => {
      const { links } = await openSettings({ notifier: { permission } });

      await pressButtons(`Notifications, ${initialText}`);

      expect(getControl(`Notifications, ${expectedText}`)).toBeVisible();
      expect(links.openedPages).toEqual(expectedPages);
    },
  );

  test.each([
    ['denied', 'granted', 'Allowed'],
    ['granted', 'denied', 'Off'],
  ])('shows a change from %s to %s on return as "%s"', async (permission, nextPermission, text) => {
    const services = await openSettings({ notifier: { permission } });
    services.notifier.setPermission(nextPermission);

    await suspendApp(services, 5000);

    expect(getControl(`Notifications, ${text}`)).toBeOnTheScreen();
  });
});

test('Privacy opens the privacy statement', async () => {
  await openSettings();

  await pressButtons('Privacy');

  expect(screen.getByText('No tracking')).toBeOnTheScreen();
});

test('the app version is shown', async () => {
  await openSettings();

  expect(screen.getByText(`Tidestep ${version}`)).toBeOnTheScreen();
});

describe('the sheet of "Delete all data"', () => {
  let services;

  beforeEach(async () => {
    const storedValues = buildStoredMonths(buildSessionsAt(['2027-01-05T07:00']));
    services = createFakeServices({ storedValues });
    await launchApp(services);
    await openTab('History');
    await openTab('Settings');
    await pressButtons('Delete all data');
  });

  test('"Keep my data" deletes nothing', async () => {
    await pressButtons('Keep my data');
    await openTab('History');

    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });

  test.each([
    ['succeed', null],
    ['wait for a retry', new Error('SQLITE_BUSY')],
  ])('"Delete everything" empties History while writes %s', async (_, writeError) => {
    services.storage.writeError = writeError;

    await pressButtons('Delete everything');
    await openTab('History');

    expect(screen.getByText('Sessions you start will appear here.')).toBeOnTheScreen();
  });
});
