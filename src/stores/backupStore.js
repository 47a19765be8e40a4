import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../domain/backupFile';
import { listNewSessions, mergeBackupRoutines } from '../domain/backupMerge';
import { groupRecords } from '../domain/records';
import { getMonthKey, STORAGE_KEYS } from '../domain/storageKeys';
import { logError } from '../utils/logError';
import { selectSavedCollections } from './routineStore';

export function createBackupStore(stores, { clock, files }) {
  const { repository } = stores;

  return createStore((set, get) => {
    async function runOperation(operation, task) {
      if (get().activeOperation) return;

      set({ activeOperation: operation, importProgress: 0, result: null });
      try {
        set({ result: await task() });
      } catch (error) {
        logError(`Backup ${operation}`, error);
        set({ result: { issue: `${operation}Error` } });
      } finally {
        set({ activeOperation: null });
      }
    }

    async function writeSessions(sessions) {
      const months = [...groupRecords(sessions, getMonthKey).values()];
      for (const [index, monthSessions] of months.entries()) {
        await repository.upsertSessions(monthSessions);
        set({ importProgress: (index + 1) / months.length });
      }
    }

    /** `routines` is written last, so that repeating an interrupted import completes it. */
    async function mergeBackup(backup) {
      const endedSessions = await stores.history.getState().readAllSessions();
      const { activeSession } = stores.session.getState();
      const localSessions = activeSession ? [activeSession, ...endedSessions] : endedSessions;
      const newSessions = listNewSessions(backup, localSessions);
      await writeSessions(newSessions);

      stores.settings.getState().updateSettings(backup.settings);
      repository.writeValue(STORAGE_KEYS.settings, backup.settings);

      const { collections, ...routineCounts } = mergeBackupRoutines(
        stores.routines.getState(),
        backup,
        new Set(localSessions.map((session) => session.routineId)),
      );
      stores.routines.getState().replaceCollections(collections);
      await repository.saveCollections(selectSavedCollections(stores.routines.getState()));

      stores.history.getState().resetHistory();
      return { ...routineCounts, addedSessionCount: newSessions.length };
    }

    return {
      /** null, 'export' or 'import'. */
      activeOperation: null,
      /** From 0 to 1. */
      importProgress: 0,
      /** null, `{ issue, issuePath? }`, or the counts of a completed import. */
      result: null,

      clearResult: () => set({ result: null }),

      exportBackup: () =>
        runOperation('export', async () => {
          const sessions = await stores.history.getState().readAllSessions();
          const collections = selectSavedCollections(stores.routines.getState());
          const { settings } = stores.settings.getState();
          const nowMs = clock.getNowMs();
          await files.shareJsonFile(
            `tidestep-backup-${format(nowMs, 'yyyy-MM-dd')}.json`,
            serializeBackup({ ...collections, settings, sessions }, nowMs),
          );
          return null;
        }),

      importBackup: () =>
        runOperation('import', async () => {
          const file = await files.pickFile();
          if (!file) return null;
          if (file.sizeBytes > MAX_BACKUP_BYTES) return { issue: 'tooLarge' };

          const { backup, ...rejection } = parseBackup(await file.readText());
          if (!backup) return rejection;

          // A pending undo could refer to a record that the import replaces.
          stores.toast.getState().dismissToast();
          return mergeBackup(backup);
        }),
    };
  });
}
