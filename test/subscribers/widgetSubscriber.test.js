import { createStore } from 'zustand/vanilla';

import { startWidgetSubscriber } from '../../src/subscribers/widgetSubscriber';
import { createFakeStorage } from '../fakes/storage';
import { createFakeWidgets } from '../fakes/widgets';
import { buildRoutine, buildSchedule, buildSteps } from '../support/builders';

jest.mock('../../src/utils/logError');

const routine = buildRoutine();
let stopSubscriber;
let storage;
let stores;
let widgets;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createFakeStorage({ widgetRoutineIds: { 7: routine.id } });
  widgets = createFakeWidgets();
  stores = {
    device: createStore(() => ({ isForeground: true })),
    routines: createStore(() => ({
      routines: [routine],
      steps: buildSteps(routine),
      schedules: [],
    })),
    repository: { writeValue: (key, value) => storage.setItem(key, JSON.stringify(value)) },
  };
  stopSubscriber = startWidgetSubscriber(stores, { storage, widgets });
  await jest.advanceTimersByTimeAsync(0);
});

function renameRoutine(name) {
  stores.routines.setState({ routines: [{ ...routine, name }] });
}

async function enterBackground() {
  stores.device.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);
}

test('the widgets get the routines and the stored choices at start', () => {
  expect(widgets).toMatchObject({
    snapshot: { routines: [{ name: 'Morning' }] },
    routineIds: { 7: routine.id },
  });
});

test('the snapshot is stored for the Android widget’s task', () => {
  expect(storage.getValue('widgetSnapshot')).toMatchObject({ routines: [{ name: 'Morning' }] });
});

test('consecutive edits cause one update with the last value', async () => {
  for (const name of ['E', 'Ea', 'Early']) {
    renameRoutine(name);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(widgets).toMatchObject({ updateCount: 2, snapshot: { routines: [{ name: 'Early' }] } });
});

test('a step edit updates the summary', async () => {
  stores.routines.setState({ steps: buildSteps(routine, [['Wash', 90]]) });
  await jest.runAllTimersAsync();

  expect(widgets.snapshot.routines[0].summaryText).toBe('1 step · 1 min 30 sec');
});

test('a deleted routine leaves the snapshot', async () => {
  stores.routines.setState({ routines: [], steps: [] });
  await jest.runAllTimersAsync();

  expect(widgets.snapshot.routines).toEqual([]);
});

test('an untouched draft routine is not in the snapshot', async () => {
  const draftRoutine = buildRoutine({ name: 'New routine', sortIndex: 1 });
  stores.routines.setState({ routines: [routine, draftRoutine], draftRoutineId: draftRoutine.id });
  await jest.runAllTimersAsync();

  expect(widgets.snapshot.routines).toMatchObject([{ name: 'Morning' }]);
});

test('a change that widgets do not display causes no update', async () => {
  stores.routines.setState({ schedules: [buildSchedule(routine)] });
  await jest.runAllTimersAsync();

  expect(widgets.updateCount).toBe(1);
});

test('leaving the foreground applies a pending edit at once', async () => {
  renameRoutine('Early');
  await enterBackground();

  expect(widgets.snapshot.routines[0].name).toBe('Early');
});

test('a rejected update is retried when the app leaves the foreground', async () => {
  widgets.setError(new Error('No space left on device'));
  renameRoutine('Early');
  await jest.runAllTimersAsync();

  widgets.setError(null);
  await enterBackground();

  expect(widgets.snapshot.routines[0].name).toBe('Early');
});

test('the cleanup function cancels a pending update', async () => {
  renameRoutine('Early');
  stopSubscriber();
  await jest.runAllTimersAsync();

  expect(widgets.updateCount).toBe(1);
});
