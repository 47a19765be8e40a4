import * as v from 'valibot';

import { APP_ICON_IDS, CHIME_PACK_IDS, MATERIAL_IDS } from './catalog';
import { MAX_STEP_COUNT, MAX_STEP_DURATION_SEC, MIN_STEP_DURATION_SEC } from './limits';
import { isValidName, MAX_NAME_LENGTH, normalizeName } from './names';
import { ALL_WEEKDAYS } from './schedules';
import { isSessionActive } from './sessionQueries';
import { formatTimestamp, parseTimestamp } from './time';

/** The format version of stored data and of backup files. */
export const SCHEMA_VERSION = 1;

export const JsonSchema = v.pipe(v.string(), v.parseJson());
export const SchemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

// normalizeName is too slow for every step of a long history, so it runs only on a match.
const IRREGULAR_WHITESPACE_PATTERN = /^\s|[\r\n\t]|\s$/;

const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const NameSchema = v.pipe(
  v.string(),
  v.check(isValidName, `Expected 1 to ${MAX_NAME_LENGTH} characters`),
  v.transform((name) => (IRREGULAR_WHITESPACE_PATTERN.test(name) ? normalizeName(name) : name)),
  v.nonEmpty(),
);
const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const SecondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const MaterialIdSchema = v.picklist(MATERIAL_IDS);
const ChimePackIdSchema = v.picklist(CHIME_PACK_IDS);
const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => Number.isFinite(parseTimestamp(timestamp)), 'Expected a valid date'),
  v.transform((timestamp) => formatTimestamp(parseTimestamp(timestamp))),
);
const DurationSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_STEP_DURATION_SEC),
  v.maxValue(MAX_STEP_DURATION_SEC),
);

export const RoutineSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  materialId: MaterialIdSchema,
  chimePackId: ChimePackIdSchema,
  sortIndex: CountSchema,
  isTemplate: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export const StepSchema = v.object({
  id: IdSchema,
  routineId: IdSchema,
  name: NameSchema,
  durationSec: DurationSchema,
  sortIndex: CountSchema,
});

export const ScheduleSchema = v.object({
  id: IdSchema,
  routineId: IdSchema,
  weekdays: v.array(v.picklist(ALL_WEEKDAYS)),
  timeLocal: v.pipe(v.string(), v.isoTime()),
  enabled: v.boolean(),
  notificationIds: v.array(v.string()),
});

const SessionStepSchema = v.object({
  stepId: IdSchema,
  stepIndex: CountSchema,
  nameSnapshot: NameSchema,
  plannedSec: DurationSchema,
  extraSec: CountSchema,
  actualSec: SecondsSchema,
  outcome: v.picklist(['done', 'skipped', 'pending']),
});

const SessionSchema = v.pipe(
  v.object({
    id: IdSchema,
    routineId: IdSchema,
    routineNameSnapshot: NameSchema,
    materialId: MaterialIdSchema,
    chimePackId: ChimePackIdSchema,
    startedAt: TimestampSchema,
    endedAt: v.nullable(TimestampSchema),
    state: v.picklist(['running', 'paused', 'finished', 'endedEarly']),
    currentStepIndex: CountSchema,
    stepEndsAt: v.nullable(TimestampSchema),
    pausedRemainingSec: v.nullable(SecondsSchema),
    pausedAt: v.nullable(TimestampSchema),
    steps: v.pipe(v.array(SessionStepSchema), v.maxLength(MAX_STEP_COUNT)),
  }),
  v.check(
    (session) => session.currentStepIndex < session.steps.length,
    'Expected currentStepIndex to be less than the step count',
  ),
);

function hasTimerFields(session) {
  if (session.state === 'running') return session.stepEndsAt !== null;
  return session.pausedRemainingSec !== null && session.pausedAt !== null;
}

export const ActiveSessionSchema = v.pipe(
  SessionSchema,
  v.check(
    (session) => isSessionActive(session) && hasTimerFields(session),
    'Expected a running or paused session with its timer fields',
  ),
);

export const EndedSessionSchema = v.pipe(
  SessionSchema,
  v.check(
    (session) => !isSessionActive(session) && session.endedAt !== null,
    'Expected a finished or endedEarly session with endedAt',
  ),
);

export const SettingsSchema = v.object({
  hapticsOn: v.boolean(),
  chimeVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  defaultMaterial: MaterialIdSchema,
  appIcon: v.picklist(APP_ICON_IDS),
  templatesSeeded: v.boolean(),
  stepEndWarningOn: v.boolean(),
  permissionNoteShown: v.boolean(),
});

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.picklist(['none', 'monthly', 'yearly', 'lifetime']),
  expiresAt: v.nullable(TimestampSchema),
  checkedAt: v.nullable(TimestampSchema),
});
