import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/services';
import { launchApp, pressButtons } from '../../support/app';
import { buildRoutine } from '../../support/builders';
import { installFakeClock } from '../../support/clock';
import { advanceTime } from '../../support/time';

const CORRUPT_VALUE_TEXT = /^Some saved data couldn’t be read/;
const WRITE_ERROR_TEXT = /^Your changes aren’t saved yet/;

jest.mock('../../../src/utils/logError');

installFakeClock();

test('a failing read shows a screen whose "Try again" loads the data', async () => {
  const routines = [buildRoutine({ name: 'Gym' })];
  const services = createFakeServices({ storedValues: { routines } });
  services.storage.readError = new Error('SQLITE_BUSY');
  await launchApp(services);
  expect(screen.getByText('Your data didn’t load')).toBeOnTheScreen();
  services.storage.readError = null;

  await pressButtons('Try again');

  expect(screen.getByText('Gym')).toBeOnTheScreen();
});

test('data from a newer schemaVersion asks for an update', async () => {
  await launchApp(createFakeServices({ storedValues: { schemaVersion: 2 } }));

  expect(screen.getByText('Tidestep needs an update')).toBeOnTheScreen();
});

test('a truncated value shows a notice until it is dismissed', async () => {
  const services = createFakeServices();
  services.storage.textByKey.set('routines', '[{"id":"0');
  await launchApp(services);
  expect(screen.getByText(CORRUPT_VALUE_TEXT)).toBeOnTheScreen();

  await pressButtons('Dismiss');

  expect(screen.queryByText(CORRUPT_VALUE_TEXT)).not.toBeOnTheScreen();
});

test.each([
  ['Player', ['Start Morning']],
  ['Routines', ['Start Morning', 'Minimize']],
])('a failing write shows a notice on %s until a retry succeeds', async (_, buttonNames) => {
  const { services } = await launchApp();
  services.storage.writeError = new Error('Disk full');
  await pressButtons(...buttonNames);
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();

  services.storage.writeError = null;
  await advanceTime(5000);

  expect(screen.queryByText(WRITE_ERROR_TEXT)).not.toBeOnTheScreen();
});
