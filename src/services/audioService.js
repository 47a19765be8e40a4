import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { CHIME_SOUNDS } from '../assets/chimes';

// Only this pair both obeys silent mode and leaves other apps' audio playing, on both platforms.
const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

const playersBySoundName = new Map();
let isAudioModeSet = false;

function getPlayer(chimePackId, cue) {
  const soundName = `${chimePackId}_${cue}`;
  if (!playersBySoundName.has(soundName)) {
    playersBySoundName.set(soundName, createAudioPlayer(CHIME_SOUNDS[chimePackId][cue]));
  }
  return playersBySoundName.get(soundName);
}

async function playChime({ chimePackId, cue, volume }) {
  // Set once, because on Android each call also resets the phone's audio routing.
  if (!isAudioModeSet) await setAudioModeAsync(AUDIO_MODE);
  isAudioModeSet = true;

  const player = getPlayer(chimePackId, cue);
  player.volume = volume;
  // A finished player stays at its end.
  await player.seekTo(0);
  player.play();
}

export const audioService = { playChime };
