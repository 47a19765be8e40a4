import { screen } from '@testing-library/react-native';

import { launchApp, pressButtons, runAccessibilityAction } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime, EDIT_DEBOUNCE_MS } from '../../support/time';

installFakeClock();

async function moveResetSprint(actionName) {
  const app = await launchApp();
  await pressButtons('Reorder routines');
  await runAccessibilityAction('Reorder Reset Sprint', actionName);
  return app;
}

function listCardNames() {
  const editButtons = screen.getAllByLabelText(/^Edit /);
  return editButtons.map(({ props }) => props.accessibilityLabel.replace('Edit ', ''));
}

test('Move up changes the order of the cards', async () => {
  await moveResetSprint('moveUp');

  await pressButtons('Done');

  expect(listCardNames()).toEqual(['Morning', 'Reset Sprint', 'Get Out the Door', 'Wind-down']);
});

test('the order after Move down survives a relaunch', async () => {
  const { services, killApp } = await moveResetSprint('moveDown');
  await advanceTime(EDIT_DEBOUNCE_MS);

  killApp();
  await launchApp(services);

  expect(listCardNames()).toEqual(['Morning', 'Get Out the Door', 'Wind-down', 'Reset Sprint']);
});

test('a move announces the new position', async () => {
  const { services } = await moveResetSprint('moveUp');

  expect(services.accessibility.announceMessage).toHaveBeenCalledWith('Moved to position 2 of 4');
});
