import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { storageService } from '../../src/services/storageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const KEY = 'sessions:2027-01';
const MEBIBYTE = 1024 * 1024;
// 2.2 MB in UTF-8. The first character puts a surrogate pair across the first chunk boundary.
const LONG_TEXT = `[${'💧'.repeat(250000)}${'水'.repeat(400000)}`;

async function listStoredRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, text]) => text ?? '');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await storageService.setItem(KEY, LONG_TEXT);
});

test('a text over 2 MiB reads back unchanged', async () => {
  expect((await storageService.getItem(KEY)) === LONG_TEXT).toBe(true);
});

test('a long text is stored in rows under 1 MiB on Android, and in one row on iOS', async () => {
  const areRowsSmall = (await listStoredRows()).map((row) => Buffer.byteLength(row) < MEBIBYTE);

  expect(areRowsSmall).toEqual(Platform.select({ android: [true, true, true], ios: [false] }));
});

test('no row splits an emoji', async () => {
  expect((await listStoredRows()).every((row) => row.isWellFormed())).toBe(true);
});

test('the key of a long text is listed once', async () => {
  expect(await storageService.getAllKeys()).toEqual([KEY]);
});

test('a shorter text replaces every row of a long text', async () => {
  await storageService.setItem(KEY, '[]');

  expect((await listStoredRows()).join('')).toBe('[]');
});

test('removeItem removes every row', async () => {
  await storageService.removeItem(KEY);

  expect(await listStoredRows()).toEqual([]);
});
