import { DEFAULT_SETTINGS } from '../../src/domain/defaults';
import { ActiveSessionSchema, EndedSessionSchema, StepSchema } from '../../src/domain/schemas';
import {
  parseStoredCollection,
  parseStoredSettings,
  parseStoredValue,
} from '../../src/domain/storedValues';
import {
  buildFinishedSession,
  buildRoutine,
  buildRunningSession,
  buildSteps,
} from '../support/builders';

describe('parseStoredCollection', () => {
  const steps = buildSteps(buildRoutine());

  test.each([
    { name: '👩‍👩‍👧'.repeat(40) },
    { name: '"},{"id":"<b>' },
    { durationSec: 10 },
    { durationSec: 14400 },
  ])('accepts the limit case %#', (changes) => {
    const records = [{ ...steps[0], ...changes }];

    const result = parseStoredCollection(JSON.stringify(records), StepSchema);

    expect(result).toEqual({ value: records, isValid: true });
  });

  test.each([
    { id: '7' },
    { name: ' ' },
    { name: ' \u200B' },
    { name: 'a'.repeat(41) },
    { durationSec: 9 },
    { durationSec: 14401 },
    { durationSec: '120' },
  ])('omits only the record with %j', (changes) => {
    const text = JSON.stringify([{ ...steps[0], ...changes }, steps[1]]);

    expect(parseStoredCollection(text, StepSchema)).toEqual({ value: [steps[1]], isValid: false });
  });

  test.each(['', '[', 'null', '{}', '[null]', '\0\0'])('finds no record in %j', (text) => {
    expect(parseStoredCollection(text, StepSchema)).toEqual({ value: [], isValid: false });
  });

  test('returns the whole records of a text that is truncated at any length', () => {
    const stepDefinitions = [['},{"id":"', 60]];
    const sessions = [1, 2].map(() => buildFinishedSession({ stepDefinitions }));
    const text = JSON.stringify(sessions);

    for (let length = 0; length < text.length; length += 1) {
      const truncatedText = text.slice(0, length);
      expect(parseStoredCollection(truncatedText, EndedSessionSchema)).toEqual({
        value: sessions.filter((session) => truncatedText.includes(JSON.stringify(session))),
        isValid: false,
      });
    }
  });
});

test.each([
  { state: 'finished' },
  { state: 'paused' },
  { stepEndsAt: null },
  { stepEndsAt: 'soon' },
  { currentStepIndex: 4 },
  { steps: [] },
])('parseStoredValue rejects a running session that is changed to %j', (changes) => {
  const text = JSON.stringify({ ...buildRunningSession(), ...changes });

  const result = parseStoredValue(text, ActiveSessionSchema, null);

  expect(result).toEqual({ value: null, isValid: false });
});

describe('parseStoredSettings', () => {
  test('replaces only an invalid field with its default', () => {
    const settings = { ...DEFAULT_SETTINGS, hapticsOn: false };

    const result = parseStoredSettings(JSON.stringify({ ...settings, chimeVolume: 7 }));

    expect(result).toEqual({ value: settings, isValid: false });
  });

  test.each(['{"hapticsOn":fal', 'null', '[]'])('returns the defaults for %j', (text) => {
    expect(parseStoredSettings(text)).toEqual({ value: DEFAULT_SETTINGS, isValid: false });
  });
});
