import { findRoutine } from '../domain/routineQueries';
import { DARK_THEME, LIGHT_THEME } from '../theme';
import EmptyWidget from './EmptyWidget';
import RoutineWidget from './RoutineWidget';

/** Returns one Android widget's `{ light, dark }` views. The launcher selects between them. */
export function buildWidgetViews({ widgetId, width, height }, snapshot, routineIds) {
  const routineId = routineIds[widgetId];
  const routine = findRoutine(snapshot.routines, routineId);

  function buildView(theme) {
    if (!routine) return <EmptyWidget isRoutineDeleted={routineId !== undefined} theme={theme} />;
    return <RoutineWidget routine={routine} width={width} height={height} theme={theme} />;
  }

  return { light: buildView(LIGHT_THEME), dark: buildView(DARK_THEME) };
}
