import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { buildWidgetViews } from '../widgets/buildWidgetViews';

/** The name that app.json gives the widget. */
const ANDROID_WIDGET_NAME = 'Routine';

// modules/widget-snapshot is linked into iOS builds only. Android and Expo Go get null.
const iosModule = requireOptionalNativeModule('WidgetSnapshot');

/** Redraws every widget. `routineIds` applies to Android: iOS stores each widget's routine. */
async function updateWidgets(snapshot, routineIds) {
  if (iosModule) {
    await iosModule.writeSnapshot(JSON.stringify(snapshot));
  } else if (Platform.OS === 'android' && !isRunningInExpoGo()) {
    await requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: (widgetInfo) => buildWidgetViews(widgetInfo, snapshot, routineIds),
    });
  }
}

export const widgetService = { updateWidgets };
