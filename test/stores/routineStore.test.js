import { createNumberedRoutines, createStoredValues } from '../../dev/scenarios/sampleData';
import { getRoutineBundle } from '../../src/domain/routineBundles';
import { createFakeServices } from '../fakes/services';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime, EDIT_DEBOUNCE_MS } from '../support/time';

installFakeClock();

/** Adds the first routine's id and steps, and bundle queries, to the result of launchStores. */
async function launchRoutines(collections) {
  const storedValues = collections && createStoredValues(collections);
  const app = await launchStores(createFakeServices({ storedValues }));
  const getBundle = (routineId) => getRoutineBundle(app.stores.routines.getState(), routineId);
  const listBundles = () => app.stores.routines.getState().routines.map(({ id }) => getBundle(id));
  const [{ routine, steps }] = listBundles();
  return { ...app, getBundle, listBundles, routineId: routine.id, steps };
}

test('the starter routines have the specified steps', async () => {
  const { listBundles } = await launchRoutines();

  const stepTexts = listBundles().map(({ steps }) =>
    steps.map(({ name, durationSec }) => `${name} ${durationSec / 60}`).join(', '),
  );

  expect(stepTexts).toEqual([
    'Water and meds 2, Wash 5, Dress 5, Breakfast 15',
    'Keys/wallet/phone 2, Shoes 3, Bag check 2',
    'Clear surfaces 5, Dishes 5, Trash 3',
    'Screens off 1, Tidy 5, Teeth 3, Read 15',
  ]);
});

test('the starter routines are templates with water and the free chime pack', async () => {
  const { listBundles } = await launchRoutines();
  const routine = { isTemplate: true, materialId: 'water', chimePackId: 'droplet' };

  expect(listBundles()).toMatchObject(Array(4).fill({ routine }));
});

describe.each([
  ['updateRoutine', (step) => [step.routineId, { name: 'Dawn', materialId: 'sand' }]],
  ['addStep', (step) => [step.routineId]],
  ['updateStep', (step) => [step, { name: 'Tea', durationSec: 10 }]],
  ['moveStep', (step) => [step.routineId, step.id, 1]],
  ['deleteStep', (step) => [step]],
  ['changeSchedule', (step) => [step.routineId, { timeLocal: '08:00' }]],
])('%s', (actionName, buildArguments) => {
  test('clears isTemplate of that routine only', async () => {
    const { routineActions, steps, listBundles } = await launchRoutines();

    routineActions[actionName](...buildArguments(steps[0]));

    const templateFlags = listBundles().map(({ routine }) => routine.isTemplate);
    expect(templateFlags).toEqual([false, true, true, true]);
  });

  test('leaves the running session unchanged', async () => {
    const { routineActions, steps, startRoutine, getActiveSession } = await launchRoutines();
    await startRoutine('Morning');
    const sessionJson = JSON.stringify(getActiveSession());

    routineActions[actionName](...buildArguments(steps[0]));
    await advanceTime(EDIT_DEBOUNCE_MS);

    expect(JSON.stringify(getActiveSession())).toBe(sessionJson);
  });

  test('on a new routine keeps that routine', async () => {
    const { routineActions, getBundle } = await launchRoutines();
    const draftId = routineActions.createDraftRoutine();

    routineActions[actionName](...buildArguments(getBundle(draftId).steps[0]));
    routineActions.closeEditor();

    expect(getBundle(draftId).routine).toBeDefined();
  });
});

test('an untouched new routine is never stored', async () => {
  const { routineActions, services } = await launchRoutines();

  routineActions.createDraftRoutine();
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(services.storage.getValue('routines')).toHaveLength(4);
});

test('undo in another routine does not keep an untouched new routine', async () => {
  const { routineActions, steps, runToastAction, listBundles } = await launchRoutines();
  routineActions.deleteStep(steps[0]);
  routineActions.createDraftRoutine();

  runToastAction();
  routineActions.closeEditor();

  expect(listBundles()).toHaveLength(4);
});

test('addStep stops at 100 steps and names the limit', async () => {
  const app = await launchRoutines(createNumberedRoutines({ routineCount: 1, stepCount: 99 }));

  app.routineActions.addStep(app.routineId);
  app.routineActions.addStep(app.routineId);

  expect(app.getBundle(app.routineId).steps).toHaveLength(100);
  expect(app.getToast().message).toBe('A routine holds up to 100 steps.');
});

test('undo restores the steps, schedule and index of a routine above the free limit', async () => {
  const app = await launchRoutines(createNumberedRoutines({ routineCount: 6 }));
  const { id } = app.findRoutine('Routine 2');
  app.routineActions.changeSchedule(id, { enabled: true, weekdays: [2, 4] });
  const expectedBundles = app.listBundles();
  app.routineActions.deleteRoutine(id);
  expect(app.getBundle(id)).toEqual({ steps: [] });

  app.runToastAction();

  expect(app.listBundles()).toEqual(expectedBundles);
});

describe('duplicateRoutine', () => {
  test('inserts a copy with its own steps after the original', async () => {
    const { routineActions, routineId, steps, listBundles } = await launchRoutines();

    const copyId = routineActions.duplicateRoutine(routineId);

    expect(listBundles()[1].steps).toEqual(
      steps.map((step) => ({ ...step, id: expect.not.stringMatching(step.id), routineId: copyId })),
    );
  });

  test('turns off the reminder of the copy only', async () => {
    const { routineActions, routineId, getBundle } = await launchRoutines();
    routineActions.changeSchedule(routineId, { enabled: true, weekdays: [3] });

    const { schedule } = getBundle(routineActions.duplicateRoutine(routineId));

    expect(schedule).toMatchObject({ enabled: false, weekdays: [3], notificationIds: [] });
    expect(getBundle(routineId).schedule.enabled).toBe(true);
  });

  test('shortens a 40-character name so that "copy" fits', async () => {
    const { routineActions, routineId, getBundle } = await launchRoutines();
    routineActions.updateRoutine(routineId, { name: '🌊'.repeat(40) });

    const { routine } = getBundle(routineActions.duplicateRoutine(routineId));

    expect(routine.name).toBe(`${'🌊'.repeat(35)} copy`);
  });
});
