import { mergeBackupRoutines } from '../../src/domain/backupMerge';
import { formatTimestamp } from '../../src/domain/time';
import { buildRoutine, buildSchedule, buildSteps, NOW_MS } from '../support/builders';
import { listRoutineNames } from '../support/storedData';

const NO_STARTED_IDS = new Set();

function buildCollections(...routines) {
  return {
    routines: routines.map((routine, sortIndex) => ({ ...routine, sortIndex })),
    steps: routines.flatMap((routine) => buildSteps(routine)),
    schedules: routines.map((routine) => buildSchedule(routine)),
  };
}

test('routines with new ids follow the local ones, in the order of the backup', () => {
  const local = buildCollections(buildRoutine({ name: 'Gym' }));
  const backup = buildCollections(buildRoutine({ name: 'Study' }), buildRoutine({ name: 'Gym' }));
  backup.routines.reverse();

  const { collections } = mergeBackupRoutines(local, backup, NO_STARTED_IDS);

  expect(listRoutineNames(collections)).toEqual(['Gym', 'Study', 'Gym']);
});

describe('a routine with the same id', () => {
  const routine = buildRoutine();
  const older = buildCollections(routine);
  const newer = {
    routines: [{ ...routine, name: 'Sunrise', updatedAt: formatTimestamp(NOW_MS + 1) }],
    steps: buildSteps(routine, [['Stretch', 60]]),
    schedules: [],
  };

  test.each([
    ['is replaced whole by a newer one', older, newer],
    ['regains steps that were unreadable', { ...older, steps: older.steps.slice(2) }, older],
    ['regains a schedule that was unreadable', { ...older, schedules: [] }, older],
  ])('%s', (_, local, backup) => {
    expect(mergeBackupRoutines(local, backup, NO_STARTED_IDS)).toEqual({
      collections: backup,
      addedRoutineCount: 0,
      updatedRoutineCount: 1,
    });
  });

  test.each([
    ['an older', older],
    ['an identical', newer],
  ])('is not changed by %s one', (_, backup) => {
    expect(mergeBackupRoutines(newer, backup, NO_STARTED_IDS)).toEqual({
      collections: newer,
      addedRoutineCount: 0,
      updatedRoutineCount: 0,
    });
  });
});

describe('a starter routine', () => {
  const starter = buildRoutine({ isTemplate: true });

  test('is removed whole when it was never edited or started and is not in the backup', () => {
    const backup = buildCollections(buildRoutine());

    const { collections } = mergeBackupRoutines(buildCollections(starter), backup, NO_STARTED_IDS);

    expect(collections).toEqual(backup);
  });

  test.each([
    ['was edited', { ...starter, isTemplate: false }, [], []],
    ['was started', starter, [], [starter.id]],
    ['is in the backup', starter, [starter], []],
  ])('stays when it %s', (_, localRoutine, backupRoutines, startedIds) => {
    const local = buildCollections(localRoutine);
    const backup = buildCollections(...backupRoutines);

    expect(mergeBackupRoutines(local, backup, new Set(startedIds)).collections).toEqual(local);
  });
});
