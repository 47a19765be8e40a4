import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../domain/backupFile';
import { listNewSessions, mergeBackupRoutines } from '../domain/backupMerge';
import { groupRecords } from '../domain/records';
import { getMonthKey, STORAGE_KEYS } from '../domain/storageKeys';
import { logError } from '../utils/logError';
import { selectSavedCollections } from './routineStore';

/** Resolves with parseBackup's result, the issue 'tooLarge' or 'unreadable', or null on cancel. */
async function pickBackupFile(files) {
  try {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { issue: 'tooLarge' };
    return parseBackup(await file.readText());
  } catch (error) {
    // iOS also rejects a file that it cannot decode as text, such as a photo.
    logError('pickBackupFile', error);
    return { issue: 'unreadable' };
  }
}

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

    /** Returns the active session and those that ended since the launch. */
    function listRecentSessions() {
      const { activeSession } = stores.session.getState();
      const { changesById } = stores.history.getState();
      return [activeSession, ...Object.values(changesById)].filter(Boolean);
    }

    /** `routines` is written last, so that repeating an interrupted import completes it. */
    async function mergeBackup(backup) {
      // A session whose removal is still queued must not count as present.
      await repository.waitForWrites();
      const endedSessions = await stores.history.getState().readAllSessions();
      const newSessions = listNewSessions(backup, [...endedSessions, ...listRecentSessions()]);
      await writeSessions(newSessions);

      stores.settings.getState().updateSettings(backup.settings);
      repository.writeValue(STORAGE_KEYS.settings, backup.settings);

      // The user can start a routine while the sessions are written.
      const localSessions = [...endedSessions, ...listRecentSessions()];
      const { collections, ...routineCounts } = mergeBackupRoutines(
        stores.routines.getState(),
        backup,
        new Set(localSessions.map((session) => session.routineId)),
      );
      stores.routines.getState().replaceCollections(collections);
      await repository.saveCollections(selectSavedCollections(stores.routines.getState()));

      stores.history.getState().reloadHistory(newSessions);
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
          const result = await pickBackupFile(files);
          if (!result?.backup) return result;

          // A pending undo could refer to a record that the import replaces.
          stores.toast.getState().dismissToast();
          return mergeBackup(result.backup);
        }),
    };
  });
}
