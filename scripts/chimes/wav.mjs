import { Buffer } from 'node:buffer';

/** Half of a phone's 48 kHz output rate. Every partial is below the 12 kHz Nyquist frequency. */
export const SAMPLE_RATE_HZ = 24000;

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

/** Returns `samples`, each from -1 to 1, as a 16-bit mono PCM WAV file. */
export function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  buffer.writeUInt16LE(PCM_FORMAT, 20);
  buffer.writeUInt16LE(CHANNEL_COUNT, 22);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);

  samples.forEach((sample, index) => {
    const offset = HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}
