import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/services';
import {
  getControl,
  launchApp,
  openTab,
  pressButtons,
  pressControl,
  queryControl,
} from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime } from '../../support/time';

installFakeClock();

const PURCHASE_BUTTON = 'Start 14-day free trial';

async function openPaywall(serviceOptions) {
  const { services } = await launchApp(createFakeServices(serviceOptions));
  await openTab('Settings');
  await pressButtons('Tidestep Pro');
  return services;
}

test.each([
  ['Monthly', '$2.99 a month. Renews until you cancel.'],
  ['Yearly', 'Then $19.99 a year. Renews until you cancel.'],
  ['Lifetime', 'One payment. Nothing renews.'],
])('the %s plan states its renewal terms', async (planName, expectedTerms) => {
  await openPaywall();

  await pressControl(planName, 'radio');

  expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
});

test('Close works while the plans load', async () => {
  await openPaywall({ billingMode: 'slow' });
  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();

  await pressButtons('Close');

  expect(getControl('Settings', 'heading')).toBeOnTheScreen();
});

test('"Try again" loads the plans once billing is available', async () => {
  const { billing } = await openPaywall({ billingMode: 'unavailable' });
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();

  billing.setMode('available');
  await pressButtons('Try again');

  expect(getControl(PURCHASE_BUTTON)).toBeOnTheScreen();
});

test('a successful purchase offers nothing further to buy', async () => {
  await openPaywall();

  await pressButtons(PURCHASE_BUTTON);

  expect(screen.getByText('You have Tidestep Pro')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('a cancelled purchase shows no message', async () => {
  const { accessibility } = await openPaywall({ billingMode: 'refusing' });

  await pressButtons(PURCHASE_BUTTON);

  expect(accessibility.announceMessage).not.toHaveBeenCalled();
  expect(getControl(PURCHASE_BUTTON)).toBeEnabled();
});

test('a pending purchase grants Pro when it is approved', async () => {
  const { billing } = await openPaywall({ billingMode: 'pending' });
  await pressButtons(PURCHASE_BUTTON);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await act(billing.approvePendingPurchase);

  expect(screen.getByText('You have Tidestep Pro')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for approval/)).toBeNull();
});

test('closing Paywall during a slow purchase still grants Pro', async () => {
  const { billing } = await openPaywall();
  billing.setMode('slow');

  await pressButtons(PURCHASE_BUTTON, 'Close');
  await advanceTime(3000);

  expect(screen.getByText('Yearly plan is active')).toBeOnTheScreen();
});

test('Restore without a purchase says so', async () => {
  await openPaywall();

  await pressButtons('Restore');

  expect(screen.getByText('No Pro purchase was found for this store account.')).toBeOnTheScreen();
});

test('Restore grants a purchase that was made on another phone', async () => {
  const { billing } = await openPaywall();
  await billing.purchase('lifetime');

  await pressButtons('Restore');

  expect(screen.getByText('You have Tidestep Pro')).toBeOnTheScreen();
  expect(queryControl('Manage subscription')).toBeNull();
});

test('a subscriber is warned that Lifetime leaves the subscription running', async () => {
  await openPaywall({ plan: 'monthly' });

  await pressButtons('Switch to Lifetime');

  expect(screen.getByText(/doesn’t end your subscription/)).toBeOnTheScreen();
});
