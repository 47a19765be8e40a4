import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { createFakeServices } from '../fakes/services';
import { getControl, launchApp, pressButtons, pressControl } from '../support/app';
import { installFakeClock } from '../support/clock';

installFakeClock();

test('check 8: "+" with 5 routines opens Paywall', async () => {
  await launchApp(createFakeServices({ storedValues: SCENARIOS['free-limit'].createValues() }));

  await pressButtons('New routine');

  expect(getControl('Yearly', 'radio')).toBeOnTheScreen();
});

test('check 9: buying Pro from a locked material applies it and removes the badges', async () => {
  await launchApp();
  await pressButtons('Edit Morning');

  await pressControl('Honey', 'radio');
  await pressButtons('Start 14-day free trial');

  expect(getControl('Honey', 'radio')).toBeChecked();
  expect(screen.queryByText('Pro')).toBeNull();
});
