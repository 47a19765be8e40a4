import { createNumberedRoutines, createStoredValues } from '../../dev/scenarios/sampleData';
import { createFakeServices } from '../fakes/services';
import { buildSchedule } from './builders';

/**
 * Returns services with 9 routines. "Routine 1" has no reminder, and the others use all 44
 * requests that iOS leaves for reminders.
 */
export function createServicesAtReminderLimit({ stepCount, maxPendingCount } = {}) {
  const collections = createNumberedRoutines({ routineCount: 9, stepCount });
  const schedules = collections.routines
    .slice(1)
    .map((routine, index) =>
      buildSchedule(routine, { weekdays: index === 0 ? [1, 2] : [1, 2, 3, 4, 5, 6] }),
    );
  return createFakeServices({
    storedValues: createStoredValues({ ...collections, schedules }),
    notifier: { permission: 'granted', maxPendingCount },
  });
}
