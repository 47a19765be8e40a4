import { MS_PER_MINUTE } from '../../src/domain/time';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime } from '../support/time';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchStores();
  await app.startRoutine('Morning');
});

function listChimeCues() {
  return app.services.audio.playChime.mock.calls.map(([{ cue }]) => cue);
}

function updateSettings(changes) {
  app.stores.settings.getState().updateSettings(changes);
}

test('each step change and the finish play one chime and one haptic', async () => {
  await advanceTime(27 * MS_PER_MINUTE);

  expect(listChimeCues()).toEqual(['step', 'step', 'step', 'finish']);
  expect(app.services.haptics.playHaptic.mock.calls.flat()).toEqual(listChimeCues());
});

test('a discarded session plays nothing', () => {
  app.sessionActions.endSession();

  expect(listChimeCues()).toEqual([]);
});

test('the chime uses the volume setting', () => {
  updateSettings({ chimeVolume: 0.25 });

  app.sessionActions.skipStep(0);

  expect(app.services.audio.playChime).toHaveBeenCalledWith({
    chimePackId: 'droplet',
    cue: 'step',
    volume: 0.25,
  });
});

test('no haptic plays when haptics are off', () => {
  updateSettings({ hapticsOn: false });

  app.sessionActions.skipStep(0);

  expect(app.services.haptics.playHaptic).not.toHaveBeenCalled();
});

test('the step end warning plays one minute early, in steps of 3 minutes or more', async () => {
  updateSettings({ stepEndWarningOn: true });

  await advanceTime(6 * MS_PER_MINUTE - 1);
  expect(listChimeCues()).toEqual(['step']);
  await advanceTime(1);

  expect(listChimeCues()).toEqual(['step', 'warning']);
});
