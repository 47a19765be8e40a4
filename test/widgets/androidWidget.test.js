import { AppRegistry, Platform } from 'react-native';

// Imported before widgetService, because it replaces the library's native module.
import {
  AndroidWidget,
  getDrawnViews,
  listProps,
  listTexts,
  morning,
  registerWithStorage,
  setUpAndroidWidgets,
  widgetInfo,
  widgetSnapshot,
  windDown,
} from '../support/androidWidget';
import { widgetService } from '../../src/services/widgetService';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme';
import { logError } from '../../src/utils/logError';
import { buildRoutine } from '../support/builders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('../../src/utils/logError');

beforeEach(setUpAndroidWidgets);

function runTask(widgetAction) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...widgetInfo, widgetAction });
}

async function drawWidget(routineId) {
  registerWithStorage({ widgetSnapshot, widgetRoutineIds: { 7: routineId } });
  await runTask('WIDGET_UPDATE');
  return getDrawnViews();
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
