import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { advanceSession, extendStep } from '../../../src/domain/session';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, openTab, pressButtons } from '../../support/app';
import { buildRoutine, buildRunningSession, buildSteps, NOW_MS } from '../../support/builders';
import { installFakeClock } from '../../support/clock';
import { buildSessionsAt, buildStoredMonths } from '../../support/storedData';
import { flushPromises } from '../../support/time';

const routine = buildRoutine();
const steps = buildSteps(routine, [['Wash', 300]]);

/** Wash takes 7 minutes in each. The week of 28 December has no session. */
const extendedSessions = ['2026-12-22', '2026-12-23', '2027-01-04', '2027-01-05', '2027-01-06'].map(
  (day) => {
    const startMs = Date.parse(`${day}T07:10`);
    const session = extendStep(buildRunningSession({ routine, steps, startMs }), startMs);
    return advanceSession(session, NOW_MS);
  },
);

installFakeClock();

async function openHistory({ plan = 'lifetime', sessions = extendedSessions } = {}) {
  const storedValues = { routines: [routine], steps, ...buildStoredMonths(sessions) };
  await launchApp(createFakeServices({ storedValues, plan }));
  await openTab('History');
}

test('a free user sees no insight', async () => {
  await openHistory({ plan: 'none' });

  expect(screen.queryByText(/Sessions per week|usually/)).not.toBeOnTheScreen();
});

test('a free user’s Insights row opens Paywall', async () => {
  await openHistory({ plan: 'none' });

  await pressButtons('Insights');

  expect(screen.getByText(/\$49\.99/)).toBeOnTheScreen();
});

test('the chart has one bar for each week with sessions', async () => {
  await openHistory();
  const chart = screen.getByLabelText('Week of Dec 21, 2 sessions. Week of Jan 4, 3 sessions');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await flushPromises();

  expect(screen.UNSAFE_getByType(BarChart).props.data).toMatchObject([{ value: 2 }, { value: 3 }]);
});

test('one session is enough for a typical start time', async () => {
  await openHistory({ sessions: extendedSessions.slice(0, 1) });

  expect(screen.getByText('Morning usually starts')).toBeOnTheScreen();
  expect(screen.getByText('7:10 AM')).toBeOnTheScreen();
});

test('"Show more" lists the typical start of every routine', async () => {
  await openHistory({ sessions: buildSessionsAt(Array(4).fill('2027-01-05T07:00')) });

  await pressButtons('Show more');

  expect(screen.getAllByText('Morning usually starts')).toHaveLength(4);
});

test('an applied suggestion is no longer offered', async () => {
  await openHistory();
  expect(screen.getByText('Wash usually takes 7 min')).toBeOnTheScreen();

  await pressButtons('Use 7 min for Wash');

  expect(screen.queryByText('Wash usually takes 7 min')).not.toBeOnTheScreen();
});

test.each([
  [['Use 7 min for Wash'], 7],
  [['Use 7 min for Wash', 'Undo'], 5],
])('after %j the step lasts %i minutes', async (buttonNames, minutes) => {
  await openHistory();

  await pressButtons(...buttonNames);
  await openTab('Routines');

  expect(getControl(`Start Morning, 1 step · ${minutes} min`)).toBeOnTheScreen();
});
