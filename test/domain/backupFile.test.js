import { parseBackup, serializeBackup } from '../../src/domain/backupFile';
import BACKUP from '../fixtures/backup-v1.json';
import { buildRoutine, buildSchedule, buildSteps, NOW_MS } from '../support/builders';

const TEXT = JSON.stringify(BACKUP);

function reverseKeys(_, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).reverse());
}

function serializeWith(changes) {
  return JSON.stringify({ ...BACKUP, ...changes });
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['reordered keys', JSON.stringify(BACKUP, reverseKeys)],
  ['an unknown key', serializeWith({ note: 'Old phone' })],
  ['Unicode escapes', TEXT.replaceAll('é', '\\u00e9')],
  ['uppercase ids', TEXT.replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase())],
  ['a time zone offset', TEXT.replace('2027-01-09T23:12:00.000Z', '2027-01-10T04:42:00+05:30')],
  ['spaces around a name', TEXT.replaceAll('"Wash"', '" Wash "')],
  ['a line break in a name', TEXT.replaceAll('Reset Sprint', 'Reset\\r\\nSprint')],
])('a backup saved with %s parses to the same data', (_, text) => {
  const { format, exportedAt, ...expectedBackup } = BACKUP;

  expect(parseBackup(text)).toEqual({ backup: expectedBackup });
});

test.each([
  ['no content', 'empty', ''],
  ['only a byte order mark and a line break', 'empty', '\uFEFF\r\n'],
  ['JSON of another app', 'foreign', '{"routines":[]}'],
  ['JSON null', 'foreign', 'null'],
  ['CSV', 'foreign', 'name,minutes\nWash,5'],
  ['rich text', 'foreign', '{\\rtf1\\ansi Wash}'],
  ['format version 2', 'newerVersion', serializeWith({ schemaVersion: 2, routines: {} })],
])('a file with %s has the issue "%s"', (_, issue, text) => {
  expect(parseBackup(text)).toEqual({ issue });
});

test('a backup that is cut at any length has the issue "truncated"', () => {
  const issues = new Set();

  for (let length = 1; length < TEXT.length; length += 1) {
    issues.add(parseBackup(TEXT.slice(0, length)).issue);
  }

  expect([...issues]).toEqual(['truncated']);
});

const [routine] = BACKUP.routines;
const [session] = BACKUP.sessions;

test.each([
  ['no format version', 'schemaVersion', { schemaVersion: undefined }],
  ['no history', 'sessions', { sessions: undefined }],
  ['a duplicate id', 'sessions', { sessions: [session, session] }],
  ['an active session', 'sessions.0', { sessions: [{ ...session, state: 'running' }] }],
  ['a local date', 'sessions.0.startedAt', { sessions: [{ ...session, startedAt: '01/02/2027' }] }],
  ['a 5-second step', 'steps.0.durationSec', { steps: buildSteps(routine, [['Wash', 5]]) }],
  ['101 steps', 'steps', { steps: buildSteps(routine, Array(101).fill(['Wash', 60])) }],
  ['a step without a routine', 'steps', { steps: buildSteps(buildRoutine()) }],
  ['two schedules', 'schedules', { schedules: [buildSchedule(routine), buildSchedule(routine)] }],
])('a backup with %s is invalid at %s', (_, issuePath, changes) => {
  expect(parseBackup(serializeWith(changes))).toEqual({ issue: 'invalid', issuePath });
});

test('serializeBackup omits steps and schedules that have no routine', () => {
  const steps = [...BACKUP.steps, ...buildSteps(buildRoutine())];
  const schedules = [...BACKUP.schedules, buildSchedule(buildRoutine())];

  const { backup } = parseBackup(serializeBackup({ ...BACKUP, steps, schedules }, NOW_MS));

  expect(backup).toMatchObject({ steps: BACKUP.steps, schedules: BACKUP.schedules });
});
