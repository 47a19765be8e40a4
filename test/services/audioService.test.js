import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioService } from '../../src/services/audioService';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CHIME = { chimePackId: 'droplet', cue: 'step', volume: 0.5 };
const player = { seekTo: jest.fn(), play: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

test('a chime obeys silent mode and mixes with other audio', async () => {
  await audioService.playChime(CHIME);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('the player is rewound before it plays', async () => {
  await audioService.playChime(CHIME);

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.seekTo.mock.invocationCallOrder[0]).toBeLessThan(
    player.play.mock.invocationCallOrder[0],
  );
});
