/** An in-memory storageService that logs its calls. `initialValues` are stored as JSON. */
export function createFakeStorage(initialValues = {}) {
  const textByKey = new Map(
    Object.entries(initialValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  function recordWrite(key) {
    if (fake.writeError) throw fake.writeError;
    fake.writtenKeys.push(key);
  }

  const fake = {
    textByKey,
    readKeys: [],
    writtenKeys: [],
    unreadableKeys: [],
    readError: null,
    writeError: null,

    async getItem(key) {
      if (fake.readError) throw fake.readError;
      if (fake.unreadableKeys.includes(key)) throw new Error(`Key "${key}" is unreadable`);
      fake.readKeys.push(key);
      return textByKey.get(key) ?? null;
    },
    async setItem(key, text) {
      recordWrite(key);
      textByKey.set(key, text);
    },
    async removeItem(key) {
      recordWrite(key);
      textByKey.delete(key);
    },
    getAllKeys: async () => [...textByKey.keys()],

    getValue: (key) => JSON.parse(textByKey.get(key) ?? 'null'),
  };
  return fake;
}

/**
 * Returns one app process's access to `storage`. After `killAfterWrites(writeCount)`, that many
 * further writes succeed and later ones never settle, as in a killed process.
 */
export function connectStorage(storage) {
  let remainingWriteCount = Infinity;

  function guardWrite(write) {
    return (...parameters) => {
      remainingWriteCount -= 1;
      return remainingWriteCount >= 0 ? write(...parameters) : new Promise(() => {});
    };
  }

  return {
    getItem: storage.getItem,
    getAllKeys: storage.getAllKeys,
    setItem: guardWrite(storage.setItem),
    removeItem: guardWrite(storage.removeItem),
    killAfterWrites(writeCount) {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
  };
}
