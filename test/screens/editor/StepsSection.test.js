import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createNumberedRoutines, createStoredValues } from '../../../dev/scenarios/sampleData';
import { createFakeServices } from '../../fakes/services';
import {
  getControl,
  launchApp,
  pressButtons,
  runAccessibilityAction,
  typeText,
} from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime, EDIT_DEBOUNCE_MS } from '../../support/time';

installFakeClock();

async function openMorning() {
  const { services } = await launchApp();
  await pressButtons('Edit Morning');
  return services;
}

async function openNumberedRoutine(stepCount) {
  const storedValues = createStoredValues(createNumberedRoutines({ routineCount: 1, stepCount }));
  await launchApp(createFakeServices({ storedValues }));
  await pressButtons('Edit Routine 1');
}

function listNameInputProps() {
  return screen.getAllByLabelText(/^Step \d+ name$/).map((input) => input.props);
}

function listStepNames() {
  return listNameInputProps().map((props) => props.value);
}

test('Add step focuses the new name once its row is laid out', async () => {
  await openNumberedRoutine(2);

  await pressButtons('Add step');
  fireEvent(getControl('Add step'), 'layout');

  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Step 3 name');
});

test.each([
  ['moveUp', ['Wash', 'Water and meds', 'Dress', 'Breakfast']],
  ['moveDown', ['Water and meds', 'Dress', 'Wash', 'Breakfast']],
  ['delete', ['Water and meds', 'Dress', 'Breakfast']],
])('the accessibility action %s on Wash gives %j', async (actionName, expectedNames) => {
  await openMorning();

  await runAccessibilityAction('Reorder Wash', actionName);

  expect(listStepNames()).toEqual(expectedNames);
});

test('the first step has no Move up action and the last has no Move down', async () => {
  await openNumberedRoutine(2);

  const actionLabels = screen
    .getAllByLabelText(/^Reorder Exercise/)
    .map((handle) => handle.props.accessibilityActions.map((action) => action.label));

  expect(actionLabels).toEqual([
    ['Move down', 'Delete'],
    ['Move up', 'Delete'],
  ]);
});

test('Undo restores a deleted step at its index', async () => {
  await openMorning();
  await runAccessibilityAction('Reorder Wash', 'delete');

  await pressButtons('Undo');

  expect(listStepNames()).toEqual(['Water and meds', 'Wash', 'Dress', 'Breakfast']);
});

test('deleting the last step shows the placeholder and disables the play button', async () => {
  await openNumberedRoutine(1);

  await runAccessibilityAction('Reorder Exercise 1', 'delete');

  expect(screen.getByText('Add a step to start.')).toBeVisible();
  expect(getControl('Start routine')).toBeDisabled();
});

test('typing in one of 100 steps renders that row only', async () => {
  await openNumberedRoutine(100);
  const previousProps = listNameInputProps();

  await typeText('Step 50 name', 'Plank');

  // A render gives the input a new props object.
  const renderedProps = listNameInputProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.value)).toEqual(['Plank']);
});

describe('the duration sheet of a 5-minute step', () => {
  test('shows 90 typed seconds as 1:30', async () => {
    await openMorning();
    await pressButtons('Step 2 duration');

    await typeText('Minutes', '0');
    await typeText('Seconds', '90');
    await pressButtons('Done');

    expect(getControl('Step 2 duration')).toHaveTextContent('1:30');
  });

  test.each([
    ['0', 10, 'A step lasts at least 10 seconds.'],
    ['300', 14400, 'A step lasts up to 4 hours.'],
    ['abc', 300, 'That isn’t a number, so the time stays as it was.'],
  ])('stores "%s" minutes as %i seconds with a note', async (text, durationSec, note) => {
    const { storage } = await openMorning();
    await pressButtons('Step 2 duration');

    await typeText('Minutes', text);
    await advanceTime(EDIT_DEBOUNCE_MS);

    const storedStep = storage.getValue('steps').find((step) => step.name === 'Wash');
    expect(storedStep.durationSec).toBe(durationSec);
    expect(screen.getByText(note)).toBeVisible();
  });

  test('keeps 5 minutes when typed digits are erased', async () => {
    await openMorning();
    await pressButtons('Step 2 duration');

    await typeText('Minutes', '1');
    await typeText('Minutes', '');
    await pressButtons('Done');

    expect(getControl('Step 2 duration')).toHaveTextContent('5 min');
  });

  test('applies presets and steppers', async () => {
    await openMorning();

    await pressButtons('Step 2 duration', '10 min', 'Longer', 'Longer', 'Shorter', 'Done');

    expect(getControl('Step 2 duration')).toHaveTextContent('11 min');
  });
});
