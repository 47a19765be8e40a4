import { screen } from '@testing-library/react-native';

import { getControl, launchApp, pressButtons } from '../../support/app';
import { installFakeClock } from '../../support/clock';

jest.mock('../../../src/screens/player/PlayerControls', () => () => {
  throw new Error('Simulated render error');
});

installFakeClock();

test('a render error offers a way back to Routines, where the session continues', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await launchApp();
  await pressButtons('Start Morning');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButtons('Back to routines');

  expect(getControl('Open Water and meds')).toBeOnTheScreen();
});
