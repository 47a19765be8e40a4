import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/domain/time';
import { createFakeServices } from '../../fakes/services';
import { getControl, launchApp, pressButtons } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { getDigits, getLiquidProps } from '../../support/player';
import { advanceTime, shiftClock, suspendApp } from '../../support/time';

installFakeClock();

async function relaunchAfter({ services, killApp }, durationMs) {
  killApp();
  shiftClock(durationMs);
  await launchApp(services);
}

describe.each([
  ['suspended', ({ services }, durationMs) => suspendApp(services, durationMs)],
  ['killed', relaunchAfter],
])('Morning, %s for 8 minutes', (title, interruptApp) => {
  test.each([false, true])(
    'reopens on Dress at 04:00 with fill 0.8 (Reduce Motion: %s)',
    async (isReduceMotionEnabled) => {
      const app = await launchApp(createFakeServices({ accessibility: { isReduceMotionEnabled } }));
      await pressButtons('Start Morning');

      await interruptApp(app, 8 * MS_PER_MINUTE);

      expect(getControl('Dress', 'heading')).toBeOnTheScreen();
      expect(getDigits()).toHaveTextContent('04:00');
      expect(getLiquidProps()).toMatchObject({
        drainAnimation: { fillFraction: 0.8 },
        isReduceMotionEnabled,
      });
    },
  );

  test('plays no past chime', async () => {
    const app = await launchApp();
    await pressButtons('Start Morning');

    await interruptApp(app, 8 * MS_PER_MINUTE);

    expect(app.services.audio.playChime).not.toHaveBeenCalled();
  });
});

describe('after Morning starts', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchApp());
    await pressButtons('Start Morning');
  });

  test('the end time follows +2 min', async () => {
    await pressButtons('Add 2 minutes');

    expect(screen.getByText('Ends 7:59 AM')).toBeOnTheScreen();
  });

  test('Pause stops the drain and the surface', async () => {
    await pressButtons('Pause');

    expect(getLiquidProps()).toMatchObject({
      drainAnimation: { isDraining: false },
      isSurfaceMoving: false,
    });
  });

  test('"Go back" returns to the expired step with 2 minutes', async () => {
    await advanceTime(7 * MS_PER_MINUTE + 5000);

    await pressButtons('Go back');

    expect(getControl('Wash', 'heading')).toBeOnTheScreen();
    expect(getDigits()).toHaveTextContent('02:00');
  });

  test('End within 10 seconds returns to Routines without a Finish card', async () => {
    await pressButtons('End');

    expect(getControl('Start Morning')).toBeOnTheScreen();
    expect(screen.queryByText('That counts.')).toBeNull();
  });

  test('the Finish card omits the steps that were not reached', async () => {
    await pressButtons('I’m done', 'Skip', 'End');

    expect(screen.getByText('1 done · 1 skipped')).toBeOnTheScreen();
    expect(screen.queryByText('Dress')).toBeNull();
  });

  test('Undo on the Finish card returns to the running step', async () => {
    await advanceTime(30000);

    await pressButtons('End', 'Undo');

    expect(getDigits()).toHaveTextContent('01:30');
  });

  test('the session bar reopens a session that continued while minimized', async () => {
    await pressButtons('Minimize');
    await advanceTime(3 * MS_PER_MINUTE);

    await pressButtons('Open Wash');

    expect(getDigits()).toHaveTextContent('04:00');
  });

  test('the session bar pauses the session', async () => {
    await pressButtons('Minimize', 'Pause');

    expect(services.storage.getValue('activeSession').state).toBe('paused');
  });

  test('a session that finishes during an edit shows its Finish card when Editor closes', async () => {
    await pressButtons('Minimize', 'Edit Wind-down');
    await advanceTime(27 * MS_PER_MINUTE);
    expect(screen.queryByText('That counts.')).toBeNull();

    await pressButtons('Back');

    expect(screen.getByText('That counts.')).toBeOnTheScreen();
  });
});
