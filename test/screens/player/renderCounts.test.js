import { Profiler } from 'react';

import * as themeHook from '../../../src/hooks/useTheme';
import { createFakeServices } from '../../fakes/services';
import { launchApp, pressButtons } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime } from '../../support/time';

installFakeClock();

const TICK_COUNT = 10;
const handleCommit = jest.fn();
let services;

function ProfiledRoot({ children }) {
  return (
    <Profiler id="app" onRender={handleCommit}>
      {children}
    </Profiler>
  );
}

/** Advances in short increments, because one act() call would batch the renders of all ticks. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount * 10; index += 1) await advanceTime(100);
}

beforeEach(async () => {
  ({ services } = await launchApp(createFakeServices(), { wrapper: ProfiledRoot }));
  await pressButtons('Start Morning');
  await advanceSeconds(1);
});

afterEach(() => jest.restoreAllMocks());

test('a running session commits once a second', async () => {
  handleCommit.mockClear();

  await advanceSeconds(TICK_COUNT);

  expect(handleCommit).toHaveBeenCalledTimes(TICK_COUNT);
});

test('a tick renders only the digits', async () => {
  // Every text, control and liquid calls useTheme when it renders. The digits are one text.
  const useThemeSpy = jest.spyOn(themeHook, 'useTheme');

  await advanceSeconds(TICK_COUNT);

  expect(useThemeSpy).toHaveBeenCalledTimes(TICK_COUNT);
});

test('a paused session never commits', async () => {
  await pressButtons('Pause');
  handleCommit.mockClear();

  await advanceSeconds(70);

  expect(handleCommit).not.toHaveBeenCalled();
});

test('a tick writes nothing to storage', async () => {
  services.storage.writtenKeys.length = 0;

  await advanceSeconds(TICK_COUNT);

  expect(services.storage.writtenKeys).toEqual([]);
});
