import * as v from 'valibot';

import { MATERIAL_IDS } from './catalog';
import { formatDuration } from './format';
import { buildRunLink } from './links';
import {
  formatRoutineSummary,
  formatSpokenRoutineSummary,
  getTotalDurationSec,
  listRoutineSteps,
  sortByIndex,
} from './routineQueries';

/** The number of rows that fit in the medium iOS widget. */
const MAX_STEP_ROW_COUNT = 4;

export const WidgetSnapshotSchema = v.object({
  routines: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      materialId: v.picklist(MATERIAL_IDS),
      link: v.string(),
      summaryText: v.string(),
      spokenSummaryText: v.string(),
      durationText: v.string(),
      stepRows: v.array(v.object({ name: v.string(), durationText: v.string() })),
    }),
  ),
});

/** Maps an Android widget id to the id of its routine. */
export const WidgetRoutineIdsSchema = v.record(v.string(), v.string());

function formatTotalDuration(steps) {
  return formatDuration(getTotalDurationSec(steps));
}

function buildStepRow(step) {
  return { name: step.name, durationText: formatDuration(step.durationSec) };
}

function listStepRows(routineSteps) {
  if (routineSteps.length <= MAX_STEP_ROW_COUNT) return routineSteps.map(buildStepRow);

  const listedSteps = routineSteps.slice(0, MAX_STEP_ROW_COUNT - 1);
  const otherSteps = routineSteps.slice(listedSteps.length);
  return [
    ...listedSteps.map(buildStepRow),
    { name: `${otherSteps.length} more`, durationText: formatTotalDuration(otherSteps) },
  ];
}

function buildWidgetRoutine(routine, routineSteps) {
  return {
    id: routine.id,
    name: routine.name,
    materialId: routine.materialId,
    link: buildRunLink(routine.id),
    summaryText: formatRoutineSummary(routineSteps),
    spokenSummaryText: formatSpokenRoutineSummary(routineSteps),
    durationText: formatTotalDuration(routineSteps),
    stepRows: listStepRows(routineSteps),
  };
}

/** Returns everything that widgets display. It has the fields of WidgetSnapshot in Swift. */
export function buildWidgetSnapshot({ routines, steps }) {
  return {
    routines: sortByIndex(routines).map((routine) =>
      buildWidgetRoutine(routine, listRoutineSteps(steps, routine.id)),
    ),
  };
}
