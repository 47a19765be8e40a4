import { MAX_BACKUP_MEGABYTES } from '../../domain/backupFile';
import { formatCount } from '../../domain/format';

const IMPORT_ISSUE_CAUSES = {
  empty: 'That file is empty.',
  truncated: 'That file is cut off or damaged. Try exporting or sending it again.',
  foreign: 'That file isn’t a Tidestep backup.',
  newerVersion: 'That backup is from a newer version of Tidestep. Update the app to import it.',
  tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to import.`,
  unreadable: 'That file couldn’t be read. It may not be a Tidestep backup.',
  importError: 'The history on this phone couldn’t be read.',
};

function formatIssue({ issue, issuePath }) {
  if (issue === 'exportError') {
    return 'The backup couldn’t be created. Your history couldn’t be read, or your phone is out of space.';
  }

  const cause =
    IMPORT_ISSUE_CAUSES[issue] ?? `That backup has a value that isn’t valid, at ${issuePath}.`;
  return `${cause} Nothing was changed.`;
}

/** Returns the message for the backup store's `result`. */
export function formatBackupResult(result) {
  if (result.issue) return formatIssue(result);

  const { addedRoutineCount, updatedRoutineCount, addedSessionCount } = result;
  if (addedRoutineCount + updatedRoutineCount + addedSessionCount === 0) {
    return 'Nothing new. Every routine and session in that backup is already here.';
  }
  const addedText = [
    addedRoutineCount > 0 && formatCount(addedRoutineCount, 'routine'),
    addedSessionCount > 0 && formatCount(addedSessionCount, 'session'),
  ]
    .filter(Boolean)
    .join(' and ');
  const sentences = [
    addedText && `Added ${addedText}.`,
    updatedRoutineCount > 0 && `Updated ${formatCount(updatedRoutineCount, 'routine')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
