import { createWriteQueue } from './writeQueue';

/**
 * Validated JSON access to the storage service. Invalid text is copied to a `corrupt:` key before
 * any write can replace it. `parseText` is one of the parsers in domain/storedValues.
 */
export function createJsonStorage(storage, { onWriteErrorChange, onCorruptValue }) {
  const { enqueueTask, waitForWrites, cancelRetry } = createWriteQueue(onWriteErrorChange);
  const lastTextByKey = new Map();

  /** Uses the first free key of `corrupt:<key>`, `corrupt:<key>:2`, ... and reports a text once. */
  async function copyCorruptText(key, text, copyNumber = 1) {
    const copyKey = copyNumber === 1 ? `corrupt:${key}` : `corrupt:${key}:${copyNumber}`;
    const existingText = await storage.getItem(copyKey);
    if (existingText === null) {
      await storage.setItem(copyKey, text);
      onCorruptValue();
    } else if (existingText !== text) {
      await copyCorruptText(key, text, copyNumber + 1);
    }
  }

  function parseValue(key, text, parseText) {
    if (text === null) return undefined;

    const { value, isValid } = parseText(text);
    if (!isValid) enqueueTask(() => copyCorruptText(key, text));
    return value;
  }

  /**
   * Resolves with the values by key, undefined for an absent key. When any read fails, it rejects
   * before a text is parsed, so the attempt that succeeds is the one that reports a corrupt value.
   */
  async function readValues(parsersByKey) {
    const keys = Object.keys(parsersByKey);
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    return Object.fromEntries(
      keys.map((key, index) => [key, parseValue(key, texts[index], parsersByKey[key])]),
    );
  }

  async function readValue(key, parseText) {
    const values = await readValues({ [key]: parseText });
    return values[key];
  }

  /** A `value` of null removes the key. */
  function applyValue(key, value) {
    return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
  }

  /** Skips the write when `value` equals the last one written to `key`. */
  function writeValue(key, value) {
    return enqueueTask(async () => {
      const text = JSON.stringify(value);
      if (lastTextByKey.get(key) === text) return;
      await applyValue(key, value);
      lastTextByKey.set(key, text);
    });
  }

  /** Replaces a value with `transformValue(value)`, with no other write in between. */
  function updateValue(key, parseText, transformValue) {
    return enqueueTask(async () => {
      const text = await storage.getItem(key);
      const parsed = text === null ? { value: undefined, isValid: true } : parseText(text);
      if (!parsed.isValid) await copyCorruptText(key, text);
      await applyValue(key, transformValue(parsed.value));
    });
  }

  function removeAllExcept(retainedKeys) {
    return enqueueTask(async () => {
      lastTextByKey.clear();
      for (const key of await storage.getAllKeys()) {
        if (!retainedKeys.includes(key)) await storage.removeItem(key);
      }
    });
  }

  function listKeys() {
    return storage.getAllKeys();
  }

  return {
    readValue,
    readValues,
    writeValue,
    updateValue,
    removeAllExcept,
    listKeys,
    waitForWrites,
    cancelRetry,
  };
}
