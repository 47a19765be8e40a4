import * as v from 'valibot';

import { parseLink } from '../../src/domain/links';
import { buildWidgetSnapshot, WidgetSnapshotSchema } from '../../src/domain/widgetSnapshot';
import { buildRoutine, buildSteps } from '../support/builders';

const routine = buildRoutine();

function buildSnapshot(stepDefinitions) {
  return buildWidgetSnapshot({ routines: [routine], steps: buildSteps(routine, stepDefinitions) });
}

test('a routine has the text that widgets display', () => {
  expect(buildSnapshot().routines[0]).toMatchObject({
    id: routine.id,
    name: 'Morning',
    materialId: 'water',
    summaryText: '4 steps · 27 min',
    spokenSummaryText: '4 steps, 27 minutes',
    durationText: '27 min',
    stepRows: [
      { name: 'Water and meds', durationText: '2 min' },
      { name: 'Wash', durationText: '5 min' },
      { name: 'Dress', durationText: '5 min' },
      { name: 'Breakfast', durationText: '15 min' },
    ],
  });
});

test('a routine’s link parses as a request to run it', () => {
  const { link } = buildSnapshot().routines[0];

  expect(parseLink(link)).toEqual({ type: 'run', routineId: routine.id });
});

test('routines are ordered by sortIndex', () => {
  const routines = [buildRoutine({ name: 'Wind-down', sortIndex: 1 }), routine];

  const snapshot = buildWidgetSnapshot({ routines, steps: [] });

  expect(snapshot.routines.map(({ name }) => name)).toEqual(['Morning', 'Wind-down']);
});

test('the fourth row totals the remaining steps of a longer routine', () => {
  const { stepRows } = buildSnapshot(Array(10).fill(['Stretch', 60])).routines[0];

  expect(stepRows.slice(3)).toEqual([{ name: '7 more', durationText: '7 min' }]);
});

test('a routine without steps says so', () => {
  expect(buildSnapshot([]).routines[0].summaryText).toBe('No steps yet');
});

test('WidgetSnapshotSchema keeps every field of a snapshot', () => {
  const snapshot = buildSnapshot();

  expect(v.parse(WidgetSnapshotSchema, snapshot)).toEqual(snapshot);
});
