import { DEFAULT_MATERIAL_ID } from './catalog';
import { createRoutineBundle, insertRoutineBundle } from './routineBundles';
import { SECONDS_PER_MINUTE } from './time';

const STARTER_STEP_MINUTES = {
  Morning: { 'Water and meds': 2, Wash: 5, Dress: 5, Breakfast: 15 },
  'Get Out the Door': { 'Keys/wallet/phone': 2, Shoes: 3, 'Bag check': 2 },
  'Reset Sprint': { 'Clear surfaces': 5, Dishes: 5, Trash: 3 },
  'Wind-down': { 'Screens off': 1, Tidy: 5, Teeth: 3, Read: 15 },
};

/** Returns `collections` with the four starter routines appended. */
export function addStarterRoutines(collections, createId, nowMs) {
  const bundles = Object.entries(STARTER_STEP_MINUTES).map(([name, stepMinutes]) => {
    const steps = Object.entries(stepMinutes).map(([stepName, minutes]) => ({
      name: stepName,
      durationSec: minutes * SECONDS_PER_MINUTE,
    }));
    const definition = { name, materialId: DEFAULT_MATERIAL_ID, isTemplate: true, steps };
    return createRoutineBundle(definition, createId, nowMs);
  });
  return bundles.reduce((result, bundle) => insertRoutineBundle(result, bundle), collections);
}
