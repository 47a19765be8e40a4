import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { handleWidgetTask } from './handleWidgetTask';
import RoutineChooserScreen from './RoutineChooserScreen';

/** Registers the Android widget's task and chooser. The iOS widgets are in targets/widgets. */
export function registerWidgets({ storage }) {
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler((task) => handleWidgetTask(storage, task));
  registerWidgetConfigurationScreen((props) => (
    <RoutineChooserScreen storage={storage} {...props} />
  ));
}
