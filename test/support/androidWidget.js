import { AppRegistry, Platform } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { registerWidgets } from '../../src/widgets';
import { createFakeStorage } from '../fakes/storage';
import { buildRoutine, buildSteps } from './builders';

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

export { AndroidWidget };

export const widgetInfo = { widgetName: 'Routine', widgetId: 7, width: 160, height: 190 };
export const morning = buildRoutine();
export const windDown = buildRoutine({ name: 'Wind-down', materialId: 'honey', sortIndex: 1 });
export const widgetSnapshot = buildWidgetSnapshot({
  routines: [morning, windDown],
  steps: buildSteps(morning),
});

export function setUpAndroidWidgets() {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
}

export function registerWithStorage(storedValues) {
  const storage = createFakeStorage(storedValues);
  registerWidgets({ storage });
  return storage;
}

export function getDrawnViews() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

export function listProps(view, type) {
  const childProps = view.children.flatMap((child) => listProps(child, type));
  return view.type === type ? [view.props, ...childProps] : childProps;
}

export function listTexts(view) {
  return listProps(view, 'TextWidget').map(({ text }) => text);
}
