/** Sets each record's `sortIndex` to its array index. Unchanged records keep their identity. */
export function assignSortIndexes(records) {
  return records.map((record, sortIndex) =>
    record.sortIndex === sortIndex ? record : { ...record, sortIndex },
  );
}

export function insertRecord(records, record, index) {
  return [...records.slice(0, index), record, ...records.slice(index)];
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

export function moveRecord(records, id, toIndex) {
  const movedRecord = records.find((record) => record.id === id);
  return insertRecord(removeRecord(records, id), movedRecord, toIndex);
}

export function updateRecord(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

/** Returns a Map from `getKey(record)` to the records with that key, in their original order. */
export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}
