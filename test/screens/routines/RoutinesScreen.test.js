import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { MS_PER_MINUTE } from '../../../src/domain/time';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, pressButtons } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime } from '../../support/time';

installFakeClock();

test('the end time on a card follows the clock', async () => {
  await launchApp();
  expect(getControl('Start Morning')).toHaveTextContent(/Ends 7:57 AM/);

  await advanceTime(MS_PER_MINUTE);

  expect(getControl('Start Morning')).toHaveTextContent(/Ends 7:58 AM/);
});

describe('with no routines', () => {
  beforeEach(() => launchApp(createFakeServices({ storedValues: SCENARIOS.empty.createValues() })));

  test('the starter routines are not seeded again', () => {
    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });

  test('"Restore starter routines" adds all four', async () => {
    await pressButtons('Restore starter routines');

    expect(screen.getAllByRole('button', { name: /^Start / })).toHaveLength(4);
  });

  test('"New routine" opens Editor', async () => {
    await pressButtons('New routine');

    expect(screen.getByLabelText('Routine name')).toBeOnTheScreen();
  });
});
