import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileService } from '../../src/services/fileService';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(text) {
  await fileService.shareJsonFile('backup.json', text);
  return new File(shareAsync.mock.lastCall[0]);
}

test('shareJsonFile opens the share sheet with a JSON file of that name', async () => {
  await shareText('{}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a second file of the same name holds only the second text', async () => {
  await shareText('["Water and meds"]');

  const file = await shareText('["Café"]');

  expect(await file.text()).toBe('["Café"]');
});

test('deleteSharedFiles deletes the shared file', async () => {
  const file = await shareText('{}');

  await fileService.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('pickFile resolves with the size in bytes and the text of the selected file', async () => {
  const result = new File(Paths.cache, 'selected.json');
  result.create();
  result.write('"é"');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });

  const file = await fileService.pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([4, '"é"']);
});

test('pickFile resolves with null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await fileService.pickFile()).toBeNull();
});
