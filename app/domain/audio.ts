import { clamp, sumBy } from 'es-toolkit';

export const SAMPLE_RATE = 16_000;

/** Mono 16-bit PCM at SAMPLE_RATE. */
export type Samples = Int16Array<ArrayBuffer>;

const FULL_SCALE = 32_768;
const SILENT_DECIBELS = -55;
const LOUD_DECIBELS = -15;
const WAV_HEADER_BYTES = 44;

export function joinSamples(chunks: Samples[]): Samples {
  const samples = new Int16Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Converts to SAMPLE_RATE. Averaging the input samples of each output sample limits aliasing. */
export function resampleAudio(input: Int16Array<ArrayBuffer>, inputRate: number): Samples {
  if (inputRate === SAMPLE_RATE) return input;
  const step = inputRate / SAMPLE_RATE;
  return new Int16Array(Math.round(input.length / step)).map((_, index) => {
    const span = input.subarray(Math.floor(index * step), Math.ceil((index + 1) * step));
    return span.reduce((sum, sample) => sum + sample, 0) / span.length;
  });
}

/** Returns the loudness from 0 (a quiet room) to 1 (a raised voice). */
export function measureLevel(samples: Samples): number {
  const energy = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE) ** 2, 0);
  const decibels = 10 * Math.log10(energy / Math.max(1, samples.length));
  return clamp((decibels - SILENT_DECIBELS) / (LOUD_DECIBELS - SILENT_DECIBELS), 0, 1);
}

export function encodeWav(samples: Samples): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * samples.BYTES_PER_ELEMENT, true);
  header.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  header.setUint16(34, samples.BYTES_PER_ELEMENT * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, WAV_HEADER_BYTES).set(samples);
  return bytes;
}

/** Returns M:SS. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
