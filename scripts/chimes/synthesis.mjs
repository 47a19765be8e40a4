import { normalizeLoudness } from './loudness.mjs';
import { CHIME_PACKS, CUE_LOUDNESS_LUFS } from './packs.mjs';
import { SAMPLE_RATE_HZ } from './wav.mjs';

/** An exponential decay falls by 60 dB in this many time constants. */
const DECAY_TIME_CONSTANT_COUNT = Math.log(1000);
const FADE_OUT_SEC = 0.1;

/** Returns a raised-cosine ramp from 0 to 1, which has no discontinuity to cause a click. */
function getRampGain(timeSec, rampSec) {
  return (1 - Math.cos(Math.PI * Math.min(timeSec / rampSec, 1))) / 2;
}

/** Returns the phase in radians, which is the integral of the frequency over `timeSec`. */
function getPhase(frequencyHz, glide, timeSec) {
  const delaySec = glide
    ? (1 - glide.startRatio) * glide.timeSec * (1 - Math.exp(-timeSec / glide.timeSec))
    : 0;
  return 2 * Math.PI * frequencyHz * (timeSec - delaySec);
}

function getNoteSample({ attackSec, glide, partials }, note, timeSec) {
  const noteTimeSec = timeSec - note.startSec;
  if (noteTimeSec < 0) return 0;

  const phase = getPhase(note.frequencyHz, glide, noteTimeSec);
  let sample = 0;
  for (const { ratio, gain, decaySec } of partials) {
    sample += gain * Math.exp(-noteTimeSec / decaySec) * Math.sin(ratio * phase);
  }
  return sample * note.gain * getRampGain(noteTimeSec, attackSec);
}

function getDurationSec(instrument, notes) {
  const lastStartSec = Math.max(...notes.map((note) => note.startSec));
  const longestDecaySec = Math.max(...instrument.partials.map((partial) => partial.decaySec));
  return lastStartSec + longestDecaySec * DECAY_TIME_CONSTANT_COUNT;
}

/** Returns the samples of one chime, each from -1 to 1. */
export function synthesizeChime(chimePackId, cue) {
  const { instrument, cues } = CHIME_PACKS[chimePackId];
  const notes = cues[cue];
  const durationSec = getDurationSec(instrument, notes);

  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const sample = notes.reduce((sum, note) => sum + getNoteSample(instrument, note, timeSec), 0);
    return sample * getRampGain(durationSec - timeSec, FADE_OUT_SEC);
  });
  return normalizeLoudness(samples, CUE_LOUDNESS_LUFS[cue]);
}
