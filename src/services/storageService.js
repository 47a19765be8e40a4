import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// Android cannot read a row over 2 MiB, so a long text continues under `key#1`, `key#2`, ... A code
// unit takes at most 3 bytes, which keeps a chunk under 1 MiB. iOS has no such limit, and no
// transaction that could write several chunks together.
const CHUNK_LENGTH = Platform.OS === 'android' ? 340000 : Infinity;
const CHUNK_SEPARATOR = '#';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function getChunkKey(key, chunkIndex) {
  return chunkIndex === 0 ? key : `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

/** Only the last chunk is shorter than CHUNK_LENGTH. It can be empty. */
function splitText(text) {
  if (text.length < CHUNK_LENGTH) return [text];

  const endsInSurrogatePair = text.codePointAt(CHUNK_LENGTH - 1) > MAX_SINGLE_UNIT_CODE_POINT;
  const endIndex = endsInSurrogatePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

async function listChunkKeys(key) {
  const storedKeys = await AsyncStorage.getAllKeys();
  const extraCount = storedKeys.filter((storedKey) =>
    storedKey.startsWith(key + CHUNK_SEPARATOR),
  ).length;
  return Array.from({ length: extraCount + 1 }, (_, index) => getChunkKey(key, index));
}

async function getItem(key) {
  const text = await AsyncStorage.getItem(key);
  if (text === null || text.length < CHUNK_LENGTH) return text;

  // One call, so that all chunks come from the same write.
  const entries = await AsyncStorage.multiGet(await listChunkKeys(key));
  return entries.map(([, chunk]) => chunk).join('');
}

/** Surplus chunks of a longer, earlier text are emptied in the same transaction. */
async function setItem(key, text) {
  const entries = splitText(text).map((chunk, index) => [getChunkKey(key, index), chunk]);
  const surplusKeys = (await listChunkKeys(key)).slice(entries.length);
  await AsyncStorage.multiSet([...entries, ...surplusKeys.map((surplusKey) => [surplusKey, ''])]);
}

async function removeItem(key) {
  await AsyncStorage.multiRemove(await listChunkKeys(key));
}

async function getAllKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(CHUNK_SEPARATOR));
}

export const storageService = { getItem, setItem, removeItem, getAllKeys };
