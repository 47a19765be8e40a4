import { createStore } from 'zustand/vanilla';

import { extendStep, pauseSession, skipStep } from '../../src/domain/session';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time';
import { liveActivityService } from '../../src/services/liveActivityService';
import { startLiveActivitySubscriber } from '../../src/subscribers/liveActivitySubscriber';
import { logError } from '../../src/utils/logError';
import { createFakeLiveActivity } from '../fakes/liveActivity';
import { buildRunningSession, NOW_MS } from '../support/builders';

jest.mock('../../src/utils/logError');

const session = buildRunningSession();
let liveActivity;
let stores;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  logError.mockClear();
  liveActivity = createFakeLiveActivity();
  stores = {
    session: createStore(() => ({ activeSession: null })),
    device: createStore(() => ({ isForeground: true, clockRevision: 0 })),
  };
});

async function setSession(activeSession) {
  stores.session.setState({ activeSession });
  await jest.advanceTimersByTimeAsync(0);
}

async function setDeviceState(state) {
  stores.device.setState(state);
  await jest.advanceTimersByTimeAsync(0);
}

async function startSubscriber(activeSession) {
  await setSession(activeSession);
  const clock = { getNowMs: () => Date.now() };
  const stopSubscriber = startLiveActivitySubscriber(stores, { clock, liveActivity });
  await jest.advanceTimersByTimeAsync(0);
  return stopSubscriber;
}

function listStepNames() {
  return liveActivity.activities.map(({ content }) => content.state.currentStep.name);
}

describe('session changes', () => {
  test('starting a session starts an activity', async () => {
    await startSubscriber(null);
    await setSession(session);

    expect(listStepNames()).toEqual(['Water and meds']);
  });

  test('a step change updates the same activity', async () => {
    await startSubscriber(session);
    await setSession(skipStep(session, NOW_MS));

    expect(liveActivity.activities).toMatchObject([
      { id: 'activity-1', content: { state: { currentStep: { name: 'Wash' } } } },
    ]);
  });

  test('ending the session ends the activity', async () => {
    await startSubscriber(session);
    await setSession(null);

    expect(liveActivity.activities).toEqual([]);
  });

  test('undoing the end starts a new activity', async () => {
    await startSubscriber(session);
    await setSession(null);
    await setSession(session);

    expect(listStepNames()).toEqual(['Water and meds']);
  });

  test('a replacing session has the only activity', async () => {
    const replacingSession = buildRunningSession();
    await startSubscriber(session);
    await setSession(replacingSession);

    expect(liveActivity.activities).toMatchObject([{ sessionId: replacingSession.id }]);
  });

  test('an unchanged session is not resent', async () => {
    await startSubscriber(session);
    await setDeviceState({ isForeground: false });

    expect(liveActivity.updateCount).toBe(0);
  });

  test('the cleanup function unsubscribes', async () => {
    const stopSubscriber = await startSubscriber(null);
    stopSubscriber();
    await setSession(session);
    await setDeviceState({ clockRevision: 1 });

    expect(liveActivity.activities).toEqual([]);
  });
});

describe('launch', () => {
  test('orphaned activities end', async () => {
    liveActivity.activities = [{ id: 'orphan', sessionId: 'ended-session', isActive: true }];
    await startSubscriber(null);

    expect(liveActivity.activities).toEqual([]);
  });

  test('the active session’s activity is reused', async () => {
    liveActivity.activities = [{ id: 'existing', sessionId: session.id, isActive: true }];
    await startSubscriber(session);

    expect(liveActivity.activities).toMatchObject([{ id: 'existing', content: { state: {} } }]);
  });

  test('an expired step is never sent', async () => {
    jest.setSystemTime(NOW_MS + 8 * MS_PER_MINUTE);
    await startSubscriber(session);

    expect(listStepNames()).toEqual(['Dress']);
  });

  test('a session whose last step has expired starts no activity', async () => {
    jest.setSystemTime(NOW_MS + MS_PER_HOUR);
    await startSubscriber(session);

    expect(liveActivity.activities).toEqual([]);
  });
});

describe('system behavior', () => {
  test('the start waits for the foreground', async () => {
    await setDeviceState({ isForeground: false });
    await startSubscriber(session);
    expect(liveActivity.activities).toEqual([]);

    await setDeviceState({ isForeground: true });
    expect(listStepNames()).toEqual(['Water and meds']);
  });

  test('an activity that iOS ended is replaced', async () => {
    await startSubscriber(session);
    liveActivity.activities[0].isActive = false;
    await setDeviceState({ clockRevision: 1 });

    expect(liveActivity.activities).toMatchObject([{ id: 'activity-2', isActive: true }]);
  });

  test('an activity that the user dismissed stays dismissed', async () => {
    await startSubscriber(session);
    liveActivity.activities = [];
    await setSession(skipStep(session, NOW_MS));

    expect(liveActivity.activities).toEqual([]);
  });
});

describe('service faults', () => {
  test('without the native module, a session runs with no error', async () => {
    liveActivity = liveActivityService;
    await startSubscriber(session);
    await setSession(pauseSession(session, NOW_MS));
    await setSession(null);

    expect(logError).not.toHaveBeenCalled();
  });

  test('with live activities disabled, a session runs with no error', async () => {
    liveActivity.setEnabled(false);
    await startSubscriber(session);
    await setSession(pauseSession(session, NOW_MS));

    expect(logError).not.toHaveBeenCalled();
  });

  test('a slow service ends with one activity for the latest state', async () => {
    liveActivity.setDelayMs(3000);
    await startSubscriber(session);
    await jest.advanceTimersByTimeAsync(7000);
    await setSession(extendStep(session, NOW_MS));
    await setSession(skipStep(session, NOW_MS));
    await jest.runAllTimersAsync();

    expect(listStepNames()).toEqual(['Wash']);
  });

  test('a session that ends during a slow start leaves no activity', async () => {
    liveActivity.setDelayMs(3000);
    await startSubscriber(session);
    await jest.advanceTimersByTimeAsync(7000);
    await setSession(null);
    await jest.runAllTimersAsync();

    expect(liveActivity.activities).toEqual([]);
  });

  test('a rejection is logged instead of thrown', async () => {
    const error = new Error('ActivityAuthorizationError');
    liveActivity.setError(error);
    await startSubscriber(session);

    expect(logError).toHaveBeenCalledWith('syncLiveActivity', error);
  });

  test('a rejected start is retried on the next state change', async () => {
    jest.spyOn(liveActivity, 'startActivity').mockRejectedValueOnce(new Error('visibility'));
    await startSubscriber(session);
    await setDeviceState({ clockRevision: 1 });

    expect(listStepNames()).toEqual(['Water and meds']);
  });
});
