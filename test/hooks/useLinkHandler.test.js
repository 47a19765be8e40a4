import { act, screen } from '@testing-library/react-native';

import { createStoredValues } from '../../dev/scenarios/sampleData';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { createFakeServices } from '../fakes/services';
import { getControl, launchApp, pressButtons, queryControl, typeText } from '../support/app';
import {
  buildRoutine,
  buildRunningSession,
  buildSchedule,
  buildSteps,
  NOW_MS,
} from '../support/builders';
import { installFakeClock } from '../support/clock';
import { getDigits } from '../support/player';
import { launchStores } from '../support/stores';
import { setForeground } from '../support/time';

const MORNING = buildRoutine();
const EVENING = buildRoutine({ name: 'Evening', sortIndex: 1 });
const EMPTY_ROUTINE = buildRoutine({ name: 'Someday', sortIndex: 2 });

installFakeClock();

function createServices(activeSession) {
  const storedValues = createStoredValues({
    routines: [MORNING, EVENING, EMPTY_ROUTINE],
    steps: [...buildSteps(MORNING), ...buildSteps(EVENING, [['Read', 600]])],
    schedules: [buildSchedule(EVENING)],
  });
  return createFakeServices({
    storedValues: activeSession ? { ...storedValues, activeSession } : storedValues,
    notifier: { permission: 'granted' },
  });
}

function buildSession(elapsedMinutes, routine = MORNING) {
  return buildRunningSession({ routine, startMs: NOW_MS - elapsedMinutes * MS_PER_MINUTE });
}

function openRunLink({ links }, routine) {
  links.openUrl(`tidestep://run/${routine.id}`);
}

/** Returns a request of `category` that an earlier app process scheduled. */
async function scheduleRequest(services, category) {
  const { killApp } = await launchStores(services);
  killApp();
  return services.notifier.listRequests().find((request) => request.category === category);
}

async function deliverAtColdStart(services, emitEvent) {
  emitEvent();
  await launchApp(services);
}

/** Both platforms deliver the event before they report the foreground state. */
async function deliverWhileRunning(services, emitEvent) {
  await launchApp(services);
  if (queryControl('Minimize')) await pressButtons('Minimize');
  await setForeground(services, false);
  await act(async () => emitEvent());
  await setForeground(services, true);
}

describe.each([
  ['from a cold start', deliverAtColdStart],
  ['while running', deliverWhileRunning],
])('%s', (description, deliverEvent) => {
  test('a link starts its routine', async () => {
    const services = createServices();

    await deliverEvent(services, () => openRunLink(services, MORNING));

    expect(getDigits()).toHaveTextContent('02:00');
    expect(services.storage.getValue('activeSession').state).toBe('running');
  });

  test.each([
    ['the active routine', MORNING],
    ['an active routine whose steps were deleted', EMPTY_ROUTINE],
  ])('a link to %s reopens its session', async (routineDescription, routine) => {
    const session = buildSession(1, routine);
    const services = createServices(session);

    await deliverEvent(services, () => openRunLink(services, routine));

    expect(getDigits()).toHaveTextContent('01:00');
    expect(services.storage.getValue('activeSession')).toEqual(session);
  });

  test('a link replaces another session with the toast', async () => {
    const services = createServices(buildSession(1));

    await deliverEvent(services, () => openRunLink(services, EVENING));

    expect(getDigits()).toHaveTextContent('10:00');
    expect(screen.getByText('Morning ended early — still counts')).toBeVisible();
  });

  test.each([
    ['a link to an unknown routine', `tidestep://run/${buildRoutine().id}`],
    ['a malformed link', 'tidestep://run/'],
  ])('%s shows Routines with the toast and keeps the session', async (linkDescription, url) => {
    const session = buildSession(1);
    const services = createServices(session);

    await deliverEvent(services, () => services.links.openUrl(url));

    expect(getControl('Start Evening')).toBeVisible();
    expect(screen.getByText('That routine isn’t here anymore.')).toBeVisible();
    expect(services.storage.getValue('activeSession')).toEqual(session);
  });

  test('a malformed link that closes the Finish card still shows the toast', async () => {
    const services = createServices(buildSession(30));

    await deliverEvent(services, () => services.links.openUrl('tidestep://run/'));

    expect(screen.getByText('That routine isn’t here anymore.')).toBeVisible();
  });

  test('a link to a routine with no steps opens Editor', async () => {
    const services = createServices();

    await deliverEvent(services, () => openRunLink(services, EMPTY_ROUTINE));

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Someday');
    expect(screen.getByText('Add a step to start.')).toBeVisible();
  });

  test('a tap on a reminder starts its routine', async () => {
    const services = createServices();
    const reminder = await scheduleRequest(services, 'reminder');

    await deliverEvent(services, () => services.notifier.tapNotification(reminder));

    expect(getDigits()).toHaveTextContent('10:00');
  });

  test('a tap on a step alert opens Player', async () => {
    const services = createServices(buildSession(1));
    const stepAlert = await scheduleRequest(services, 'step');

    await deliverEvent(services, () => services.notifier.tapNotification(stepAlert));

    expect(getDigits()).toHaveTextContent('01:00');
  });

  test.each([
    [0, 'Back to routines'],
    [61, 'Start Morning'],
  ])('a tap on a finish alert after %i minutes offers "%s"', async (minutes, buttonName) => {
    const services = createServices(buildSession(1));
    const finishAlert = await scheduleRequest(services, 'finish');
    jest.setSystemTime(finishAlert.fireAt + minutes * MS_PER_MINUTE);

    await deliverEvent(services, () => services.notifier.tapNotification(finishAlert));

    expect(getControl(buttonName)).toBeVisible();
  });
});

test('a link that arrives during an edit keeps the typed text', async () => {
  const { services } = await launchApp(createServices());
  await pressButtons('New routine');
  await typeText('Routine name', 'Lunch');

  await act(async () => openRunLink(services, MORNING));
  await pressButtons('Minimize');

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Lunch');
});
