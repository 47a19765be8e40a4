// `expo` is imported first: it installs the global that @bacons/apple-targets reads on import.
import { isRunningInExpoGo } from 'expo';
import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { STORAGE_KEYS } from '../domain/storageKeys';
import { buildWidgetViews } from '../widgets/buildWidgetViews';

// Both names are declared in app.json.
const APP_GROUP = 'group.app.tidestep';
const ANDROID_WIDGET_NAME = 'Routine';

function updateIosWidgets(snapshot) {
  new ExtensionStorage(APP_GROUP).set(STORAGE_KEYS.widgetSnapshot, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

function updateAndroidWidgets(snapshot, routineIds) {
  return requestWidgetUpdate({
    widgetName: ANDROID_WIDGET_NAME,
    renderWidget: (widgetInfo) => buildWidgetViews(widgetInfo, snapshot, routineIds),
  });
}

/** Redraws every widget. `routineIds` applies to Android: iOS stores each widget's routine. */
async function updateWidgets(snapshot, routineIds) {
  if (isRunningInExpoGo()) return;
  if (Platform.OS === 'ios') updateIosWidgets(snapshot);
  if (Platform.OS === 'android') await updateAndroidWidgets(snapshot, routineIds);
}

export const widgetService = { updateWidgets };
