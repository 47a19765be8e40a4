import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { measureLoudness } from '../../scripts/chimes/loudness.mjs';
import { synthesizeChime } from '../../scripts/chimes/synthesis.mjs';
import { encodeWav, SAMPLE_RATE_HZ } from '../../scripts/chimes/wav.mjs';
import { CHIME_PACK_IDS, CUES } from '../../src/domain/catalog';

const CHIME_DIRECTORY = path.join(__dirname, '../../src/assets/chimes');
const CHIMES = CHIME_PACK_IDS.flatMap((chimePackId) => CUES.map((cue) => [chimePackId, cue]));
const HEADER_BYTES = 44;

function getFilePath(chimePackId, cue) {
  return path.join(CHIME_DIRECTORY, `${chimePackId}_${cue}.wav`);
}

function decodeSamples(wav) {
  const length = (wav.length - HEADER_BYTES) / 2;
  return Array.from({ length }, (_, index) => wav.readInt16LE(HEADER_BYTES + index * 2) / 32768);
}

function getPeakDb(samples) {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the share of the signal's energy from `minHz` to `maxHz`, by the Goertzel algorithm. */
function getBandEnergyFraction(samples, minHz, maxHz) {
  const binWidthHz = SAMPLE_RATE_HZ / samples.length;
  let bandEnergy = 0;
  for (let frequencyHz = minHz; frequencyHz < maxHz; frequencyHz += binWidthHz) {
    const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
    let current = 0;
    let previous = 0;
    for (let index = 0; index < samples.length; index += 1) {
      const next = samples[index] + coefficient * current - previous;
      previous = current;
      current = next;
    }
    bandEnergy += current ** 2 + previous ** 2 - coefficient * current * previous;
  }
  const totalEnergy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return (2 * bandEnergy) / samples.length / totalEnergy;
}

test('measureLoudness gives the BS.1770 reference value for a full-scale 997 Hz sine', () => {
  const samples = Array.from({ length: SAMPLE_RATE_HZ }, (_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE_HZ),
  );

  expect(measureLoudness(samples)).toBeCloseTo(-3.01, 1);
});

test('the directory holds one WAV file per pack and cue', () => {
  const fileNames = readdirSync(CHIME_DIRECTORY).filter((name) => name.endsWith('.wav'));

  expect(fileNames.sort()).toEqual(CHIMES.map((chime) => `${chime.join('_')}.wav`).sort());
});

test('the files total less than 900 KB', () => {
  const byteCounts = CHIMES.map((chime) => readFileSync(getFilePath(...chime)).length);

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(900_000);
});

test('CHIME_SOUNDS maps each pack and cue to its own file', () => {
  const filePaths = CHIMES.map((chime) => getFilePath(...chime));
  filePaths.forEach((filePath) => jest.doMock(filePath, () => filePath));

  const { CHIME_SOUNDS } = require('../../src/assets/chimes');

  expect(CHIMES.map(([chimePackId, cue]) => CHIME_SOUNDS[chimePackId][cue])).toEqual(filePaths);
});

describe.each(CHIMES)('%s_%s.wav', (chimePackId, cue) => {
  const wav = readFileSync(getFilePath(chimePackId, cue));
  const samples = decodeSamples(wav);
  const peakDb = getPeakDb(samples);
  const expectedLufs = cue === 'warning' ? -23 : -17;

  test('is 16-bit mono PCM', () => {
    expect({
      container: wav.toString('ascii', 8, 12),
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      bitsPerSample: wav.readUInt16LE(34),
    }).toEqual({ container: 'WAVE', format: 1, channelCount: 1, bitsPerSample: 16 });
  });

  test('equals the output of the generator', () => {
    expect(encodeWav(synthesizeChime(chimePackId, cue)).equals(wav)).toBe(true);
  });

  test(`has a loudness of ${expectedLufs} LUFS`, () => {
    expect(measureLoudness(samples)).toBeCloseTo(expectedLufs, 1);
  });

  test('peaks at least 3 dB below clipping', () => {
    expect(peakDb).toBeLessThan(-3);
  });

  test('fades in from zero', () => {
    const firstHalfMillisecond = samples.slice(0, SAMPLE_RATE_HZ / 2000);

    expect(samples[0]).toBe(0);
    expect(getPeakDb(firstHalfMillisecond)).toBeLessThan(peakDb - 25);
  });

  test('ends at zero', () => {
    expect(samples.at(-1)).toBe(0);
  });

  test('decays by 45 dB before the fade-out begins', () => {
    const last200Milliseconds = samples.slice(-SAMPLE_RATE_HZ / 5);

    expect(getPeakDb(last200Milliseconds)).toBeLessThan(peakDb - 45);
  });

  test('has under 5% of its energy below the 500 Hz limit of a phone speaker', () => {
    expect(getBandEnergyFraction(samples, 0, 500)).toBeLessThan(0.05);
  });
});
