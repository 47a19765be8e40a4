import { Asset } from 'expo-asset';

import { CHIME_SOUNDS } from '../../src/assets/chimes';

async function playChime({ chimePackId, cue, volume }) {
  // Browsers refuse to play sound until the user has interacted with the page.
  if (!navigator.userActivation.hasBeenActive) return;

  const { uri } = Asset.fromModule(CHIME_SOUNDS[chimePackId][cue]);
  await Object.assign(new Audio(uri), { volume }).play();
}

export const browserAudio = { playChime };
