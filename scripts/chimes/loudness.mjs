import { SAMPLE_RATE_HZ } from './wav.mjs';

// The momentary loudness of ITU-R BS.1770: K-weighted mean square over 400 ms. The standard lists
// filter coefficients for 48 kHz only, so they are derived here from the analog prototypes.
const WINDOW_SAMPLE_COUNT = 0.4 * SAMPLE_RATE_HZ;
const LOUDNESS_OFFSET_DB = -0.691;
const HIGH_SHELF = { frequencyHz: 1681.97, quality: 0.7072, gainDb: 4 };
const HIGH_PASS = { frequencyHz: 38.135, quality: 0.5003, gain: 1.005 };

/** Returns the bilinear transform of a second-order filter with the given gain in each band. */
function createBiquad({ frequencyHz, quality }, { lowGain, bandGain, highGain }) {
  const k = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const a0 = 1 + k / quality + k ** 2;
  return {
    b0: (highGain + (bandGain * k) / quality + lowGain * k ** 2) / a0,
    b1: (2 * (lowGain * k ** 2 - highGain)) / a0,
    b2: (highGain - (bandGain * k) / quality + lowGain * k ** 2) / a0,
    a1: (2 * (k ** 2 - 1)) / a0,
    a2: (1 - k / quality + k ** 2) / a0,
  };
}

function applyBiquad(samples, { b0, b1, b2, a1, a2 }) {
  let firstState = 0;
  let secondState = 0;
  return samples.map((input) => {
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    return output;
  });
}

function applyKWeighting(samples) {
  const highGain = 10 ** (HIGH_SHELF.gainDb / 20);
  const shelf = createBiquad(HIGH_SHELF, { lowGain: 1, bandGain: Math.sqrt(highGain), highGain });
  const highPass = createBiquad(HIGH_PASS, { lowGain: 0, bandGain: 0, highGain: HIGH_PASS.gain });
  return applyBiquad(applyBiquad(samples, shelf), highPass);
}

/** Returns the maximum momentary loudness of `samples`, in LUFS. */
export function measureLoudness(samples) {
  const squares = applyKWeighting(samples).map((sample) => sample ** 2);
  let windowSum = 0;
  let maxWindowSum = 0;
  squares.forEach((square, index) => {
    windowSum += square;
    if (index >= WINDOW_SAMPLE_COUNT) windowSum -= squares[index - WINDOW_SAMPLE_COUNT];
    maxWindowSum = Math.max(maxWindowSum, windowSum);
  });
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(maxWindowSum / WINDOW_SAMPLE_COUNT);
}

export function normalizeLoudness(samples, targetLufs) {
  const gain = 10 ** ((targetLufs - measureLoudness(samples)) / 20);
  return samples.map((sample) => sample * gain);
}
