import { createStore } from 'zustand/vanilla';

import { getEffectiveDefaultMaterialId } from '../domain/access';
import { MAX_STEP_COUNT } from '../domain/limits';
import { insertRecord, moveRecord, removeRecord, updateRecord } from '../domain/records';
import {
  copyRoutineBundle,
  createRoutineBundle,
  EMPTY_COLLECTIONS,
  getRoutineBundle,
  insertRoutineBundle,
  removeRoutineBundle,
} from '../domain/routineBundles';
import {
  editRoutine,
  editSchedule,
  editSteps,
  NEW_ROUTINE_NAME,
  NEW_STEP_FIELDS,
} from '../domain/routineEdits';
import { findRoutine, findSchedule, listRoutineSteps } from '../domain/routineQueries';
import {
  applyReminderLimit,
  DEFAULT_SCHEDULE_FIELDS,
  isWithinReminderLimit,
  updateSchedule,
} from '../domain/schedules';
import { addStarterRoutines } from '../domain/starterRoutines';

/** Returns the collections without the draft routine. */
export function selectSavedCollections(state) {
  return removeRoutineBundle(state, state.draftRoutineId);
}

export function createRoutineStore(stores, { clock, ids, notifier }) {
  return createStore((set, get) => {
    const { showToast, showUndoToast } = stores.toast.getState();

    function commitEdit(routineId, collections) {
      const { draftRoutineId } = get();
      set({ ...collections, draftRoutineId: draftRoutineId === routineId ? null : draftRoutineId });
    }

    function transformSteps(routineId, transform) {
      commitEdit(routineId, editSteps(get(), routineId, transform, clock.getNowMs()));
    }

    /** Returns false at the step limit. */
    function insertStep(step) {
      if (listRoutineSteps(get().steps, step.routineId).length >= MAX_STEP_COUNT) {
        showToast({ message: `A routine holds up to ${MAX_STEP_COUNT} steps.` });
        return false;
      }
      transformSteps(step.routineId, (steps) => insertRecord(steps, step, step.sortIndex));
      return true;
    }

    function getNewRoutineMaterialId(materialId) {
      const { isPro } = stores.entitlement.getState().entitlement;
      return getEffectiveDefaultMaterialId(isPro, materialId);
    }

    return {
      ...EMPTY_COLLECTIONS,
      /** A new routine that has not been edited. It is neither stored nor kept when Editor closes. */
      draftRoutineId: null,
      /** Increments when Editor closes, which makes autosave write at once. */
      editorCloseCount: 0,

      /** Sets all three collections, and turns off the reminders that exceed the phone's limit. */
      replaceCollections({ routines, steps, schedules }) {
        set({
          routines,
          steps,
          schedules: applyReminderLimit(schedules, notifier.maxPendingCount),
        });
        if (!isWithinReminderLimit(schedules, notifier.maxPendingCount)) {
          showToast({ message: 'This phone can’t hold more reminders, so some are turned off.' });
        }
      },

      restoreStarterRoutines: () => set(addStarterRoutines(get(), ids.createId, clock.getNowMs())),

      /** Returns the new routine's id. */
      createDraftRoutine() {
        const { defaultMaterial } = stores.settings.getState().settings;
        const materialId = getNewRoutineMaterialId(defaultMaterial);
        const definition = { name: NEW_ROUTINE_NAME, materialId, steps: [NEW_STEP_FIELDS] };
        const bundle = createRoutineBundle(definition, ids.createId, clock.getNowMs());
        const collections = insertRoutineBundle(selectSavedCollections(get()), bundle);
        set({ ...collections, draftRoutineId: bundle.routine.id });
        return bundle.routine.id;
      },

      keepDraftRoutine: () => set({ draftRoutineId: null }),

      closeEditor: () =>
        set((state) => ({
          ...selectSavedCollections(state),
          draftRoutineId: null,
          editorCloseCount: state.editorCloseCount + 1,
        })),

      /** Returns the copy's id. */
      duplicateRoutine(routineId) {
        const bundle = getRoutineBundle(get(), routineId);
        const materialId = getNewRoutineMaterialId(bundle.routine.materialId);
        const copy = copyRoutineBundle(bundle, materialId, ids.createId, clock.getNowMs());
        commitEdit(routineId, insertRoutineBundle(get(), copy, bundle.routine.sortIndex + 1));
        showToast({ message: `${bundle.routine.name} duplicated` });
        return copy.routine.id;
      },

      deleteRoutine(routineId) {
        const bundle = getRoutineBundle(get(), routineId);
        commitEdit(routineId, removeRoutineBundle(get(), routineId));
        showUndoToast(`${bundle.routine.name} deleted`, () =>
          get().replaceCollections(insertRoutineBundle(get(), bundle, bundle.routine.sortIndex)),
        );
      },

      moveRoutine: (routineId, toIndex) =>
        set(insertRoutineBundle(get(), getRoutineBundle(get(), routineId), toIndex)),

      updateRoutine: (routineId, changes) =>
        commitEdit(routineId, editRoutine(get(), routineId, changes, clock.getNowMs())),

      addStep(routineId) {
        const sortIndex = listRoutineSteps(get().steps, routineId).length;
        const step = { id: ids.createId(), routineId, ...NEW_STEP_FIELDS, sortIndex };
        return insertStep(step);
      },

      updateStep: (step, changes) =>
        transformSteps(step.routineId, (steps) => updateRecord(steps, step.id, changes)),

      moveStep: (routineId, stepId, toIndex) =>
        transformSteps(routineId, (steps) => moveRecord(steps, stepId, toIndex)),

      deleteStep(step) {
        transformSteps(step.routineId, (steps) => removeRecord(steps, step.id));
        showUndoToast(`${step.name} deleted`, () => insertStep(step));
      },

      /**
       * Returns false, and changes nothing, when the result exceeds the phone's reminder limit, or
       * when the routine was removed while the permission request was pending.
       */
      changeSchedule(routineId, changes) {
        if (!findRoutine(get().routines, routineId)) return false;

        const schedule = findSchedule(get().schedules, routineId) ?? {
          id: ids.createId(),
          routineId,
          ...DEFAULT_SCHEDULE_FIELDS,
        };
        const collections = editSchedule(
          get(),
          updateSchedule(schedule, changes),
          clock.getNowMs(),
        );
        if (!isWithinReminderLimit(collections.schedules, notifier.maxPendingCount)) return false;

        commitEdit(routineId, collections);
        return true;
      },
    };
  });
}
