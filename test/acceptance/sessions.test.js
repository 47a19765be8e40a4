import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/domain/time';
import { createFakeServices } from '../fakes/services';
import { launchApp, openTab, pressButtons } from '../support/app';
import { installFakeClock } from '../support/clock';
import { getDigits, getLiquidProps } from '../support/player';
import { advanceTime, suspendApp } from '../support/time';

installFakeClock();

test('check 1: the first launch lists the four starter routines', async () => {
  await launchApp();

  const startButtons = screen.getAllByRole('button', { name: /^Start / });

  expect(startButtons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Start Morning, 4 steps · 27 min, Ends 7:57 AM',
    'Start Get Out the Door, 3 steps · 7 min, Ends 7:37 AM',
    'Start Reset Sprint, 3 steps · 13 min, Ends 7:43 AM',
    'Start Wind-down, 4 steps · 24 min, Ends 7:54 AM',
  ]);
});

test('check 2: one tap opens Player full at 02:00', async () => {
  await launchApp();

  await pressButtons('Start Morning');

  expect(getDigits()).toHaveTextContent('02:00');
  expect(getLiquidProps().drainAnimation).toMatchObject({ fillFraction: 1, isDraining: true });
});

test('check 2: the timer counts down without a prompt', async () => {
  const { services } = await launchApp();
  await pressButtons('Start Morning');

  await advanceTime(1000);

  expect(getDigits()).toHaveTextContent('01:59');
  expect(services.notifier.permissionRequestCount).toBe(0);
});

test('check 3: 60 seconds in the background lower the time and the level', async () => {
  const { services } = await launchApp();
  await pressButtons('Start Morning');

  await suspendApp(services, MS_PER_MINUTE);

  expect(getDigits()).toHaveTextContent('01:00');
  expect(getLiquidProps().drainAnimation.fillFraction).toBe(0.5);
});

test('check 4: +2 min at 60 of 120 seconds gives 180 of 240', async () => {
  await launchApp();
  await pressButtons('Start Morning');
  await advanceTime(MS_PER_MINUTE);

  await pressButtons('Add 2 minutes');

  expect(getDigits()).toHaveTextContent('03:00');
  expect(getLiquidProps().drainAnimation).toMatchObject({
    fillFraction: 0.75,
    remainingMs: 180000,
  });
});

test('check 5: three skips and a completed last step finish the routine', async () => {
  await launchApp();

  await pressButtons('Start Morning', 'Skip', 'Skip', 'Skip', 'I’m done');
  expect(screen.getByText('That counts.')).toBeOnTheScreen();
  await pressButtons('Back to routines');
  await openTab('History');

  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(screen.getByText('Under 1 min · 1 done · 3 skipped')).toBeOnTheScreen();
});

test('check 6: End on step 2 still counts in History', async () => {
  await launchApp();
  await pressButtons('Start Morning');
  await advanceTime(3 * MS_PER_MINUTE);

  await pressButtons('End', 'Back to routines');
  await openTab('History');

  expect(screen.getByText('Ended early — still counts')).toBeOnTheScreen();
});

test('check 12: a full session completes offline without a request or an error', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const warnSpy = jest.spyOn(console, 'warn');
  await launchApp(createFakeServices({ billingMode: 'unavailable' }));
  await pressButtons('Start Morning');

  await advanceTime(27 * MS_PER_MINUTE);

  expect(screen.getByText('4 done')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(warnSpy).not.toHaveBeenCalled();
});
