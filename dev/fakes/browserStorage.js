import * as indexedDb from 'idb-keyval';

// localStorage completes a write during page unload but holds about 5 MB in all, so long values
// (months of history) go to IndexedDB.
const MAX_LOCAL_STORAGE_LENGTH = 30000;

async function getItem(key) {
  return localStorage.getItem(key) ?? (await indexedDb.get(key)) ?? null;
}

async function setItem(key, text) {
  if (text.length <= MAX_LOCAL_STORAGE_LENGTH) {
    localStorage.setItem(key, text);
    return;
  }
  await indexedDb.set(key, text);
  localStorage.removeItem(key);
}

async function removeItem(key) {
  localStorage.removeItem(key);
  await indexedDb.del(key);
}

async function getAllKeys() {
  return [...new Set([...Object.keys(localStorage), ...(await indexedDb.keys())])];
}

export const browserStorage = { getItem, setItem, removeItem, getAllKeys };
