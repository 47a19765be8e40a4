import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { createFakeServices } from '../../fakes/services';
import {
  getControl,
  launchApp,
  openTab,
  pressButtons,
  pressControl,
  typeText,
} from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { getLiquidProps } from '../../support/player';

installFakeClock();

const PURCHASE_BUTTON = 'Start 14-day free trial';

function launchScenario(scenarioName) {
  const { createValues, plan, billingMode } = SCENARIOS[scenarioName];
  return launchApp(createFakeServices({ storedValues: createValues(), plan, billingMode }));
}

describe('a purchase completes the action that opened Paywall', () => {
  test('a new routine opens', async () => {
    await launchScenario('free-limit');

    await pressButtons('New routine', PURCHASE_BUTTON);

    expect(getControl('New routine', 'heading')).toBeOnTheScreen();
  });

  test('a routine is duplicated', async () => {
    await launchScenario('free-limit');

    await pressButtons('Edit Routine 1', 'Duplicate routine', PURCHASE_BUTTON);

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Routine 1 copy');
  });

  test.each([
    ['Chime pack', () => pressButtons('Edit Morning'), 'Glass'],
    ['Default material', () => openTab('Settings'), 'Sand'],
    ['App icon', () => openTab('Settings'), 'Mercury'],
  ])('the choice under "%s" applies', async (rowName, openScreen, optionName) => {
    await launchApp();
    await openScreen();
    await pressButtons(rowName);

    await pressControl(optionName, 'radio');
    await pressButtons(PURCHASE_BUTTON);

    expect(getControl(optionName, 'radio')).toBeChecked();
  });

  test('Insights appear', async () => {
    await launchScenario('history-free');
    await openTab('History');

    await pressButtons('Insights', PURCHASE_BUTTON);

    expect(screen.getByText('Sessions per week')).toBeOnTheScreen();
  });
});

test('Close returns to the origin with the choice unchanged', async () => {
  await launchApp();
  await pressButtons('Edit Morning');
  await pressControl('Honey', 'radio');

  await pressButtons('Close');

  expect(getControl('Water', 'radio')).toBeChecked();
});

describe('with 8 routines in honey and an expired entitlement', () => {
  beforeEach(() => launchScenario('pro-expired'));

  test('the eighth routine plays in honey', async () => {
    await pressButtons('Start Routine 8');

    expect(getLiquidProps().materialId).toBe('honey');
  });

  test('the eighth routine is editable', async () => {
    await pressButtons('Edit Routine 8');

    await typeText('Routine name', 'Evening');
    await pressButtons('Back');

    expect(getControl('Start Evening')).toBeOnTheScreen();
  });

  test('"+" opens Paywall', async () => {
    await pressButtons('New routine');

    expect(getControl(PURCHASE_BUTTON)).toBeOnTheScreen();
  });
});
