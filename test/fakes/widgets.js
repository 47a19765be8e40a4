/** An in-memory widgetService. `snapshot` and `routineIds` hold the arguments of the last update. */
export function createFakeWidgets() {
  let error = null;

  const fake = {
    snapshot: null,
    routineIds: null,
    updateCount: 0,

    async updateWidgets(snapshot, routineIds) {
      if (error) throw error;
      fake.snapshot = snapshot;
      fake.routineIds = routineIds;
      fake.updateCount += 1;
    },

    /** Every update rejects with `value` until it is set to null. */
    setError(value) {
      error = value;
    },
  };
  return fake;
}
