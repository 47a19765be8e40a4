import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Resolves with `{ sizeBytes, readText }`, or null when the user cancels. */
async function pickFile() {
  // No MIME filter: mail and chat apps often save a JSON file with another type.
  const { result: file, canceled } = await File.pickFileAsync();
  return canceled ? null : { sizeBytes: file.size, readText: () => file.text() };
}

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** The receiving app can read a shared file after shareAsync resolves, so it is deleted later. */
async function deleteSharedFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

async function shareJsonFile(fileName, text) {
  await deleteSharedFiles();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const fileService = { pickFile, shareJsonFile, deleteSharedFiles };
