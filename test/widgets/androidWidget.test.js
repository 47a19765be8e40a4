import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { widgetService } from '../../src/services/widgetService';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme';
import { logError } from '../../src/utils/logError';
import { registerWidgets } from '../../src/widgets';
import { createFakeStorage } from '../fakes/storage';
import { buildRoutine, buildSteps } from '../support/builders';

// Only the native module is replaced, so the library's own code converts the views.
jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
);
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: jest.fn(),
  },
}));
jest.mock('../../src/utils/logError');

const widgetInfo = { widgetName: 'Routine', widgetId: 7, width: 160, height: 190 };
const morning = buildRoutine();
const windDown = buildRoutine({ name: 'Wind-down', materialId: 'honey', sortIndex: 1 });
const widgetSnapshot = buildWidgetSnapshot({
  routines: [morning, windDown],
  steps: buildSteps(morning),
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
});

function registerWithStorage(storedValues) {
  const storage = createFakeStorage(storedValues);
  registerWidgets({ storage });
  return storage;
}

function runTask(widgetAction) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...widgetInfo, widgetAction });
}

function renderChooser() {
  const [, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Chooser = getComponent();
  render(<Chooser widgetInfo={widgetInfo} />);
}

function getDrawnViews() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

async function drawWidget(routineId) {
  registerWithStorage({ widgetSnapshot, widgetRoutineIds: { 7: routineId } });
  await runTask('WIDGET_UPDATE');
  return getDrawnViews();
}

function listProps(view, type) {
  const childProps = view.children.flatMap((child) => listProps(child, type));
  return view.type === type ? [view.props, ...childProps] : childProps;
}

function listTexts(view) {
  return listProps(view, 'TextWidget').map(({ text }) => text);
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

test('registerWidgets registers nothing on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  registerWithStorage({});

  expect(AppRegistry.registerHeadlessTask).not.toHaveBeenCalled();
});

describe('views', () => {
  test('a chosen routine shows its name and summary', async () => {
    const { light } = await drawWidget(morning.id);

    expect(listTexts(light)).toEqual(['Morning', '4 steps · 27 min']);
  });

  test('the whole widget is one labeled link that starts the routine', async () => {
    const { light } = await drawWidget(morning.id);

    expect(light.props).toMatchObject({
      accessibilityLabel: 'Start Morning, 4 steps, 27 minutes',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `tidestep://run/${morning.id}` },
    });
  });

  test.each([LIGHT_THEME, DARK_THEME])(
    'the $colorScheme view uses the material’s text color',
    async ({ colorScheme, materials }) => {
      const views = await drawWidget(windDown.id);

      expect(listProps(views[colorScheme], 'TextWidget')[0].color).toBe(materials.honey.text);
    },
  );

  test('the tile stays square and covers the widget', async () => {
    const { light } = await drawWidget(morning.id);

    expect(listProps(light, 'ImageWidget')).toMatchObject([{ imageWidth: 190, imageHeight: 190 }]);
  });

  test('a routine without steps says so', async () => {
    const { light } = await drawWidget(windDown.id);

    expect(listTexts(light)).toEqual(['Wind-down', 'No steps yet']);
  });

  test('a widget without a routine says how to choose one', async () => {
    const { light } = await drawWidget(undefined);

    expect(listTexts(light)).toEqual(['Choose a routine', 'Touch and hold to edit this widget.']);
  });

  test('a deleted routine is reported', async () => {
    const { light } = await drawWidget(buildRoutine().id);

    expect(listTexts(light)).toContain('That routine isn’t here anymore');
  });

  test('before Android 12, the hint is to add the widget again', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    const { light } = await drawWidget(undefined);

    expect(listTexts(light)).toContain('Add this widget again to pick one.');
  });
});

describe('task', () => {
  test('a widget added before the app’s first launch is drawn', async () => {
    registerWithStorage({});

    await runTask('WIDGET_ADDED');

    expect(listTexts(getDrawnViews().light)).toContain('Choose a routine');
  });

  test.each(['{"7":', '{"7":1}'])('invalid routine ids %s read as no choice', async (text) => {
    const storage = registerWithStorage({ widgetSnapshot });
    await storage.setItem('widgetRoutineIds', text);

    await runTask('WIDGET_UPDATE');

    expect(listTexts(getDrawnViews().light)).toContain('Choose a routine');
  });

  test('a read error leaves the widget as it is', async () => {
    const storage = registerWithStorage({ widgetSnapshot });
    storage.readError = new Error('SQLITE_BUSY');

    await runTask('WIDGET_UPDATE');

    expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
    expect(logError).toHaveBeenCalledWith('handleWidgetTask WIDGET_UPDATE', storage.readError);
  });

  test('deleting a widget removes only its own routine id', async () => {
    const storage = registerWithStorage({ widgetRoutineIds: { 7: morning.id, 8: windDown.id } });

    await runTask('WIDGET_DELETED');

    expect(storage.getValue('widgetRoutineIds')).toEqual({ 8: windDown.id });
  });
});

test('widgetService redraws each widget with its own routine', async () => {
  AndroidWidget.getWidgetInfo.mockResolvedValue([widgetInfo, { ...widgetInfo, widgetId: 8 }]);

  await widgetService.updateWidgets(widgetSnapshot, { 7: morning.id, 8: windDown.id });

  const { calls } = AndroidWidget.drawWidgetById.mock;
  expect(calls.map(([{ light }, , widgetId]) => [widgetId, listTexts(light)[0]])).toEqual([
    [7, 'Morning'],
    [8, 'Wind-down'],
  ]);
});

describe('chooser', () => {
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
});
