import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceSession,
  completeStep,
  endSession,
  pauseSession,
  skipStep,
} from '../../../src/domain/session';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/time';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, openTab, pressButtons, queryControl } from '../../support/app';
import { buildFinishedSession, buildRunningSession, NOW_MS } from '../../support/builders';
import { installFakeClock } from '../../support/clock';
import { buildSessionsAt, buildStoredMonths } from '../../support/storedData';
import { flushPromises, suspendApp } from '../../support/time';

const EMPTY_TEXT = 'Sessions you start will appear here.';

jest.mock('../../../src/utils/logError');

installFakeClock();

async function openHistory(storedValues, unreadableKeys = []) {
  const services = createFakeServices({ storedValues });
  services.storage.unreadableKeys = unreadableKeys;
  await launchApp(services);
  await openTab('History');
  return services;
}

test('without sessions, History shows its empty state and no Insights row', async () => {
  await openHistory({});

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(queryControl('Insights')).not.toBeOnTheScreen();
});

test('a 3-minute session that stays paused for 9 hours reads 3 min, dated when it ran', async () => {
  const pauseMs = NOW_MS - 9 * MS_PER_HOUR;
  const session = buildRunningSession({ startMs: pauseMs - 3 * MS_PER_MINUTE });

  await openHistory({ activeSession: pauseSession(advanceSession(session, pauseMs), pauseMs) });

  expect(getControl('Morning')).toHaveAccessibleName(
    'Morning, Yesterday, 10:27 PM, Ended early — still counts, 3 min · 1 done',
  );
});

test('a row with the id of the active session is not listed', async () => {
  const activeSession = buildRunningSession();
  const months = buildStoredMonths([{ ...buildFinishedSession(), id: activeSession.id }]);
  await launchApp(createFakeServices({ storedValues: { activeSession, ...months } }));

  await pressButtons('Minimize');
  await openTab('History');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('"Today" becomes "Yesterday" when the app returns on the next day', async () => {
  const services = await openHistory(buildStoredMonths(buildSessionsAt(['2027-01-11T06:00'])));

  await suspendApp(services, 24 * MS_PER_HOUR);

  expect(screen.getByText('Yesterday, 6:00 AM')).toBeOnTheScreen();
});

describe('with four stored months', () => {
  const OLDEST_DATE_TEXT = 'Mar 5, 2024, 7:00 AM';
  const months = buildStoredMonths(
    buildSessionsAt(
      ['2027-01', '2026-12', '2026-08', '2024-03'].map((month) => `${month}-05T07:00`),
    ),
  );

  async function scrollToEnd() {
    fireEvent(screen.getByTestId('history-list'), 'endReached');
    await flushPromises();
  }

  test('the oldest loads on scroll', async () => {
    await openHistory(months);
    expect(screen.queryByText(OLDEST_DATE_TEXT)).not.toBeOnTheScreen();

    await scrollToEnd();

    expect(screen.getByText(OLDEST_DATE_TEXT)).toBeOnTheScreen();
  });

  test('a failing first read can be retried', async () => {
    const { storage } = await openHistory(months, ['sessions:2026-12']);
    expect(screen.getByText('History didn’t load')).toBeOnTheScreen();
    storage.unreadableKeys = [];

    await pressButtons('Try again');

    expect(screen.getAllByText('Finished')).toHaveLength(3);
  });

  test('a failing read on scroll can be retried', async () => {
    const { storage } = await openHistory(months, ['sessions:2024-03']);
    await scrollToEnd();
    expect(screen.getByText('Older sessions didn’t load.')).toBeOnTheScreen();
    storage.unreadableKeys = [];

    await pressButtons('Try again');

    expect(screen.getAllByText('Finished')).toHaveLength(4);
  });
});

describe('session details', () => {
  beforeEach(async () => {
    const startMs = NOW_MS - MS_PER_HOUR;
    const secondStepSession = completeStep(buildRunningSession({ startMs }), startMs + 90000);
    const thirdStepSession = skipStep(secondStepSession, startMs + 98000);
    await openHistory(buildStoredMonths([endSession(thirdStepSession, startMs + 158000)]));
    await pressButtons('Morning');
  });

  test('each step shows its planned and actual time', () => {
    expect(screen.getAllByText(/^Planned /).map((text) => text.props.children)).toEqual([
      'Planned 2 min · Took 1 min 30 sec',
      'Planned 5 min · Skipped after 8 sec',
      'Planned 5 min · Ended after 1 min',
      'Planned 15 min',
    ]);
  });

  test('"Delete session" removes the entry without a confirmation', async () => {
    await pressButtons('Delete session');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    await pressButtons('Delete session', 'Undo');

    expect(screen.getByText('3 min · 1 done · 1 skipped')).toBeOnTheScreen();
  });
});
