// Each parser takes the text of one storage key and returns `{ value, isValid }`. `value` holds
// whatever part of the text is valid.
import * as v from 'valibot';

import { DEFAULT_SETTINGS } from './defaults';
import { JsonSchema, SettingsSchema } from './schemas';

export function parseStoredValue(text, schema, defaultValue) {
  const result = v.safeParse(v.pipe(JsonSchema, schema), text);
  return { value: result.success ? result.output : defaultValue, isValid: result.success };
}

/**
 * Returns the records of an array whose JSON is damaged, with null for each that is not whole.
 * Every record starts with `{"id":`, which no nested object and no JSON string can contain.
 */
function recoverRecords(text) {
  return text.split(/(?=\{"id":)/).map((fragment) => {
    const recordText = fragment.slice(0, fragment.lastIndexOf('}') + 1);
    return parseStoredValue(recordText, v.unknown(), null).value;
  });
}

export function parseStoredCollection(text, recordSchema) {
  const array = parseStoredValue(text, v.array(v.unknown()));
  const records = array.isValid ? array.value : recoverRecords(text);
  const validRecords = records
    .map((record) => v.safeParse(recordSchema, record))
    .filter((result) => result.success)
    .map((result) => result.output);
  return { value: validRecords, isValid: array.isValid && validRecords.length === records.length };
}

export function parseStoredSettings(text) {
  const { value: fields } = parseStoredValue(text, v.looseObject({}), {});
  const entries = Object.entries(SettingsSchema.entries).map(([name, fieldSchema]) => [
    name,
    v.is(fieldSchema, fields[name]) ? fields[name] : DEFAULT_SETTINGS[name],
  ]);
  return { value: Object.fromEntries(entries), isValid: v.is(SettingsSchema, fields) };
}
