// Every pitch is above 500 Hz, because a phone speaker reproduces little below that.
const C5 = 523.25;
const E5 = 659.26;
const G5 = 783.99;
const A5 = 880;
const B5 = 987.77;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const F_SHARP6 = 1479.98;
const G_SHARP6 = 1661.22;

export const CUE_LOUDNESS_LUFS = { step: -17, warning: -23, finish: -17 };

/**
 * An instrument is a sum of decaying sine partials. A partial's `ratio` multiplies the note's
 * frequency, and `decaySec` is its time constant. With `glide`, a note starts at `startRatio` of
 * its frequency and approaches it with the time constant `timeSec`.
 */
export const CHIME_PACKS = {
  // A drop traps a bubble whose pitch rises as it nears the surface. A quiet resonance follows.
  droplet: {
    instrument: {
      attackSec: 0.008,
      glide: { startRatio: 0.58, timeSec: 0.022 },
      partials: [
        { ratio: 1, gain: 1, decaySec: 0.055 },
        { ratio: 1, gain: 0.36, decaySec: 0.22 },
        { ratio: 2, gain: 0.05, decaySec: 0.05 },
      ],
    },
    cues: {
      step: [
        { startSec: 0, frequencyHz: A5, gain: 0.85 },
        { startSec: 0.19, frequencyHz: D6, gain: 1 },
      ],
      warning: [{ startSec: 0, frequencyHz: A5, gain: 1 }],
      finish: [
        { startSec: 0, frequencyHz: A5, gain: 0.7 },
        { startSec: 0.18, frequencyHz: B5, gain: 0.7 },
        { startSec: 0.36, frequencyHz: F_SHARP6, gain: 0.65 },
        { startSec: 0.66, frequencyHz: D6, gain: 1 },
      ],
    },
  },

  // A marimba bar is undercut so that its overtones are near 4 and 10 times the fundamental.
  marimba: {
    instrument: {
      attackSec: 0.004,
      partials: [
        { ratio: 1, gain: 1, decaySec: 0.17 },
        { ratio: 3.98, gain: 0.28, decaySec: 0.045 },
        { ratio: 9.6, gain: 0.04, decaySec: 0.012 },
      ],
    },
    cues: {
      step: [
        { startSec: 0, frequencyHz: C5, gain: 0.9 },
        { startSec: 0.15, frequencyHz: G5, gain: 1 },
      ],
      warning: [{ startSec: 0, frequencyHz: E5, gain: 1 }],
      finish: [
        { startSec: 0, frequencyHz: C5, gain: 0.85 },
        { startSec: 0.15, frequencyHz: E5, gain: 0.85 },
        { startSec: 0.3, frequencyHz: G5, gain: 0.85 },
        { startSec: 0.56, frequencyHz: E5, gain: 0.5 },
        { startSec: 0.58, frequencyHz: C6, gain: 1 },
      ],
    },
  },

  // A glass has inharmonic modes. Its asymmetry splits each into a pair that beats slowly.
  glass: {
    instrument: {
      attackSec: 0.005,
      partials: [
        { ratio: 1, gain: 1, decaySec: 0.34 },
        { ratio: 1.003, gain: 0.2, decaySec: 0.34 },
        { ratio: 2.32, gain: 0.2, decaySec: 0.2 },
        { ratio: 2.326, gain: 0.07, decaySec: 0.2 },
        { ratio: 4.25, gain: 0.06, decaySec: 0.09 },
        { ratio: 6.63, gain: 0.015, decaySec: 0.04 },
      ],
    },
    cues: {
      step: [
        { startSec: 0, frequencyHz: B5, gain: 0.9 },
        { startSec: 0.24, frequencyHz: E6, gain: 1 },
      ],
      warning: [{ startSec: 0, frequencyHz: B5, gain: 1 }],
      finish: [
        { startSec: 0, frequencyHz: B5, gain: 0.8 },
        { startSec: 0.22, frequencyHz: F_SHARP6, gain: 0.65 },
        { startSec: 0.44, frequencyHz: G_SHARP6, gain: 0.6 },
        { startSec: 0.78, frequencyHz: E5, gain: 0.6 },
        { startSec: 0.8, frequencyHz: E6, gain: 1 },
      ],
    },
  },
};
