import { logError } from '../utils/logError';
import { buildWidgetViews } from './buildWidgetViews';
import { readWidgetRoutineIds, readWidgetSnapshot, removeWidgetRoutineId } from './widgetStorage';

/** Runs headless when the launcher adds, updates, resizes or deletes a widget. */
export async function handleWidgetTask(storage, { widgetAction, widgetInfo, renderWidget }) {
  try {
    if (widgetAction === 'WIDGET_DELETED') {
      await removeWidgetRoutineId(storage, widgetInfo.widgetId);
      return;
    }
    const snapshot = await readWidgetSnapshot(storage);
    const routineIds = await readWidgetRoutineIds(storage);
    renderWidget(buildWidgetViews(widgetInfo, snapshot, routineIds));
  } catch (error) {
    // The widget keeps its last image until the app's next launch redraws it.
    logError(`handleWidgetTask ${widgetAction}`, error);
  }
}
