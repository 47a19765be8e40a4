import { createStore } from 'zustand/vanilla';

import { listHistorySessions } from '../domain/history';
import { logError } from '../utils/logError';

const UNLOADED_STATE = {
  /** 'idle', 'loading' or 'error'. */
  status: 'idle',
  /** The stored months, newest first. null until History opens. */
  monthKeys: null,
  loadedMonthCount: 0,
  storedSessions: [],
  /** Sessions saved (or deleted: null) since launch. Their writes may still be queued. */
  changesById: {},
};

export function createHistoryStore(stores) {
  const { repository } = stores;
  let resetCount = 0;

  return createStore((set, get) => {
    function recordChange(sessionId, session) {
      set((state) => ({ changesById: { ...state.changesById, [sessionId]: session } }));
    }

    function resetState(overrides) {
      resetCount += 1;
      set({ ...UNLOADED_STATE, ...overrides });
    }

    return {
      ...UNLOADED_STATE,

      /** Reads stored months until the newest `monthCount` are loaded. */
      async loadMonths(monthCount) {
        if (get().status === 'loading') return;

        const initialResetCount = resetCount;
        set({ status: 'loading' });
        try {
          const monthKeys = get().monthKeys ?? (await repository.listMonthKeys());
          const unreadKeys = monthKeys.slice(get().loadedMonthCount, monthCount);
          const months = await Promise.all(unreadKeys.map(repository.readMonth));
          if (resetCount !== initialResetCount) return;

          set((state) => ({
            status: 'idle',
            monthKeys,
            loadedMonthCount: state.loadedMonthCount + unreadKeys.length,
            storedSessions: [...state.storedSessions, ...months.flat()],
          }));
        } catch (error) {
          logError('loadMonths', error);
          if (resetCount === initialResetCount) set({ status: 'error' });
        }
      },

      /** Reads every month, without keeping the result in the store. */
      async readAllSessions() {
        const months = [];
        for (const monthKey of await repository.listMonthKeys()) {
          months.push(await repository.readMonth(monthKey));
        }
        const activeSessionId = stores.session.getState().activeSession?.id;
        return listHistorySessions(months.flat(), get().changesById, activeSessionId);
      },

      saveSession(session) {
        repository.upsertSessions([session]);
        recordChange(session.id, session);
      },

      removeSession(session) {
        repository.removeSession(session);
        recordChange(session.id, null);
      },

      deleteSessionWithUndo(session) {
        get().removeSession(session);
        stores.toast.getState().showUndoToast('Session deleted', () => get().saveSession(session));
      },

      /** Makes History read its months again, after `importedSessions` were written to them. */
      reloadHistory(importedSessions) {
        const changesById = { ...get().changesById };
        importedSessions.forEach((session) => delete changesById[session.id]);
        resetState({ changesById });
      },

      /** Empties History at once, while the removal of the stored months may still be queued. */
      clearHistory: () => resetState({ monthKeys: [] }),
    };
  });
}
