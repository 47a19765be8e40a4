import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask } from './handleWidgetTask';

/** Registers the Android widget's headless task. The iOS widgets are in targets/widgets. */
export function registerWidgets({ storage }) {
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler((task) => handleWidgetTask(storage, task));
}
