import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import {
  AndroidWidget,
  getDrawnViews,
  listTexts,
  morning,
  registerWithStorage,
  setUpAndroidWidgets,
  widgetInfo,
  widgetSnapshot,
  windDown,
} from '../support/androidWidget';

jest.mock('../../src/utils/logError');

beforeEach(setUpAndroidWidgets);

function renderChooser() {
  const [, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Chooser = getComponent();
  render(<Chooser widgetInfo={widgetInfo} />);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseRoutine(name) {
  await pressButton(name);
  await waitFor(() =>
    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok'),
  );
}

test('a choice is stored beside the choices of other widgets', async () => {
  const storage = registerWithStorage({ widgetSnapshot, widgetRoutineIds: { 8: windDown.id } });
  renderChooser();

  await chooseRoutine('Morning, 4 steps, 27 minutes');

  expect(storage.getValue('widgetRoutineIds')).toEqual({ 7: morning.id, 8: windDown.id });
});

test('a choice draws the widget', async () => {
  registerWithStorage({ widgetSnapshot });
  renderChooser();

  await chooseRoutine(/^Wind-down/);

  expect(listTexts(getDrawnViews().light)).toContain('Wind-down');
});

test('a double tap returns one result', async () => {
  registerWithStorage({ widgetSnapshot });
  renderChooser();

  await pressButton(/^Morning/);
  await chooseRoutine(/^Morning/);

  expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledTimes(1);
});

test('Close cancels the configuration', async () => {
  registerWithStorage({ widgetSnapshot });
  renderChooser();

  await pressButton('Close');

  expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'cancel');
});

test('without routines, it says what to do next', async () => {
  registerWithStorage({});
  renderChooser();

  expect(await screen.findByText(/^Open Tidestep/)).toBeOnTheScreen();
});

test('Try again loads the routines after a read error', async () => {
  const storage = registerWithStorage({ widgetSnapshot });
  storage.readError = new Error('SQLITE_BUSY');
  renderChooser();
  await screen.findByText('Your routines didn’t load');

  storage.readError = null;
  await pressButton('Try again');

  expect(await screen.findByText('Morning')).toBeOnTheScreen();
});

test('a write error is shown and keeps the chooser open', async () => {
  const storage = registerWithStorage({ widgetSnapshot });
  storage.writeError = new Error('SQLITE_FULL');
  renderChooser();

  await pressButton(/^Morning/);

  expect(await screen.findByText('That choice wasn’t saved')).toBeOnTheScreen();
  expect(AndroidWidget.finishWidgetConfiguration).not.toHaveBeenCalled();
});
