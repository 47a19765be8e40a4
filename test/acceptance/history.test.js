import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { launchApp, openTab } from '../support/app';
import { buildRoutine } from '../support/builders';
import { installFakeClock } from '../support/clock';
import { buildSessionsAt, buildStoredMonths } from '../support/storedData';

const FORBIDDEN_WORDS = /\b(calendar|streak|chain|score|missed|gap|in a row|(no|0) sessions?)/i;

installFakeClock();

async function openHistoryWithGaps(plan) {
  const localTimes = ['2026-10-20T07:00', '2026-12-22T07:00', '2027-01-05T07:00'];
  const storedValues = buildStoredMonths(buildSessionsAt(localTimes, { routine: buildRoutine() }));
  await launchApp(createFakeServices({ storedValues, plan }));
  await openTab('History');
}

test('check 11: History lists only the days that have a session, newest first', async () => {
  await openHistoryWithGaps('none');

  const dates = screen.getAllByText(/Oct|Nov|Dec|Jan|Today|Yesterday/);

  expect(dates.map((date) => date.props.children)).toEqual([
    'Tue, Jan 5, 7:00 AM',
    'Dec 22, 2026, 7:00 AM',
    'Oct 20, 2026, 7:00 AM',
  ]);
});

test.each(['none', 'lifetime'])(
  'check 11: with plan %s, no text or label refers to a calendar, streak or missed day',
  async (plan) => {
    await openHistoryWithGaps(plan);

    expect(screen.getAllByText('Finished')).toHaveLength(3);
    expect(screen.queryAllByText(FORBIDDEN_WORDS)).toHaveLength(0);
    expect(screen.queryAllByLabelText(FORBIDDEN_WORDS)).toHaveLength(0);
  },
);
