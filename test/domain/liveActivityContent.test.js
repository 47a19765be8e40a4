import fc from 'fast-check';

import { MAX_STEP_COUNT, MAX_STEP_DURATION_SEC } from '../../src/domain/limits';
import { buildLiveActivityContent } from '../../src/domain/liveActivityContent';
import { isValidName, MAX_NAME_LENGTH } from '../../src/domain/names';
import { advanceSession, extendStep, pauseSession } from '../../src/domain/session';
import { MS_PER_SECOND } from '../../src/domain/time';
import { buildRoutine, buildRunningSession, getTimeMs, NOW_MS } from '../support/builders';

const ACTIVITY_KIT_LIMIT_BYTES = 4000;
const KISS_EMOJI = '👩🏽‍❤️‍💋‍👨🏿';

function buildLargestSession(name) {
  const stepDefinitions = Array(MAX_STEP_COUNT).fill([name, MAX_STEP_DURATION_SEC]);
  const session = buildRunningSession({ routine: buildRoutine({ name }), stepDefinitions });
  return pauseSession(session, NOW_MS);
}

function measureContentBytes(session) {
  const json = JSON.stringify({
    sessionId: session.id,
    ...buildLiveActivityContent(session, NOW_MS),
  });
  // Swift's JSONEncoder also escapes slashes.
  return Buffer.byteLength(json.replaceAll('/', '\\/'));
}

describe('a running session', () => {
  test('has its current step, its upcoming steps and its end time', () => {
    const session = advanceSession(buildRunningSession(), getTimeMs(3));

    expect(buildLiveActivityContent(session, getTimeMs(3)).state).toEqual({
      routineName: 'Morning',
      materialId: 'water',
      link: 'tidestep://player',
      stepPositionText: 'Step 2 of 4',
      currentStep: { name: 'Wash', startsAtMs: getTimeMs(2), endsAtMs: getTimeMs(7) },
      upcomingSteps: [
        { name: 'Dress', startsAtMs: getTimeMs(7), endsAtMs: getTimeMs(12) },
        { name: 'Breakfast', startsAtMs: getTimeMs(12), endsAtMs: getTimeMs(27) },
      ],
      endsAtMs: getTimeMs(27),
      pause: null,
      showsTimetable: false,
    });
  });

  test('becomes stale when its current step ends', () => {
    expect(buildLiveActivityContent(buildRunningSession(), NOW_MS).staleAtMs).toBe(getTimeMs(2));
  });

  test('moves every later time by 2 minutes after extendStep', () => {
    const session = extendStep(buildRunningSession(), getTimeMs(1));

    expect(buildLiveActivityContent(session, getTimeMs(1))).toMatchObject({
      state: {
        currentStep: { startsAtMs: NOW_MS, endsAtMs: getTimeMs(4) },
        endsAtMs: getTimeMs(29),
      },
      staleAtMs: getTimeMs(4),
    });
  });

  test('has no upcoming steps on its last step', () => {
    const session = advanceSession(buildRunningSession(), getTimeMs(13));

    expect(buildLiveActivityContent(session, getTimeMs(13)).state.upcomingSteps).toEqual([]);
  });

  test('includes the steps that are not sent in its end time', () => {
    const session = buildRunningSession({ stepDefinitions: Array(100).fill(['Stretch', 180]) });

    const { state } = buildLiveActivityContent(session, NOW_MS);

    expect(state.upcomingSteps).toHaveLength(3);
    expect(state.endsAtMs).toBe(getTimeMs(300));
  });

  test('shows the timetable when its step ends before iOS can mark it as stale', () => {
    const { state } = buildLiveActivityContent(buildRunningSession(), getTimeMs(1));

    expect(state.showsTimetable).toBe(true);
  });

  test('keeps the step layout just after a 2-minute step starts', () => {
    const { state } = buildLiveActivityContent(buildRunningSession(), NOW_MS + MS_PER_SECOND);

    expect(state.showsTimetable).toBe(false);
  });
});

describe('a paused session', () => {
  const session = pauseSession(buildRunningSession(), getTimeMs(0.5));
  const content = buildLiveActivityContent(session, getTimeMs(60));

  test('has the countdown and fill from the time of the pause', () => {
    expect(content.state.pause).toEqual({ countdownText: '01:30', fillFraction: 0.75 });
  });

  test('never becomes stale', () => {
    expect(content.staleAtMs).toBeNull();
  });

  test('keeps the step layout with under 2 minutes left', () => {
    expect(content.state.showsTimetable).toBe(false);
  });
});

describe('content size', () => {
  test.each([
    ['Latin letters', 'W'],
    ['Chinese characters', '漢'],
    ['Devanagari conjuncts', 'क्ष्मी'],
    ['Arabic letters with vowel marks', 'بِّ'],
    ['Thai syllables', 'น้ำ'],
    ['ZWJ emoji', KISS_EMOJI],
    ['tag sequence flags', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ['letters with 500 combining marks', `e${'\u20d7'.repeat(500)}`],
    ['slashes with combining marks', '/\u20d7\u20d7\u20d7'],
    ['control characters', '\u0001'],
  ])('is under 4 KB for 100 steps named with 40 %s', (_description, grapheme) => {
    const name = grapheme.repeat(MAX_NAME_LENGTH);

    expect(isValidName(name)).toBe(true);
    expect(measureContentBytes(buildLargestSession(name))).toBeLessThan(ACTIVITY_KIT_LIMIT_BYTES);
  });

  test('is under 4 KB for any mix of escaped characters and long graphemes', () => {
    const graphemeArbitrary = fc.constantFrom(
      '\u0001',
      '"',
      '漢\u20d7',
      `漢${'\u20d7'.repeat(60)}`,
    );
    const lengths = { minLength: MAX_NAME_LENGTH, maxLength: MAX_NAME_LENGTH };

    fc.assert(
      fc.property(fc.array(graphemeArbitrary, lengths), (graphemes) => {
        const session = buildLargestSession(graphemes.sort().join(''));
        expect(measureContentBytes(session)).toBeLessThan(ACTIVITY_KIT_LIMIT_BYTES);
      }),
    );
  });

  test('a 40-character Chinese name is sent whole', () => {
    const name = '漢'.repeat(MAX_NAME_LENGTH);

    const { state } = buildLiveActivityContent(buildLargestSession(name), NOW_MS);

    expect(state.currentStep.name).toBe(name);
  });

  test('an oversized name is cut between emoji and ends with an ellipsis', () => {
    const session = buildLargestSession(KISS_EMOJI.repeat(MAX_NAME_LENGTH));

    const { state } = buildLiveActivityContent(session, NOW_MS);

    expect(state.currentStep.name).toBe(`${KISS_EMOJI.repeat(10)}…`);
  });
});
