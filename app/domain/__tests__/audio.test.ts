import { encodeWav, formatDuration, measureLevel, resampleAudio } from '../audio';
import { sampleLevels } from '../waveform';

it('encodes a 16 kHz mono 16-bit WAV file', () => {
  const expectedHex = [
    '524946462800000057415645',
    '666d74201000000001000100803e0000007d000002001000',
    '64617461040000000100feff',
  ].join('');

  expect(Buffer.from(encodeWav(Int16Array.of(1, -2))).toString('hex')).toBe(expectedHex);
});

it.each([8_000, 22_050, 44_100, 48_000])(
  'keeps duration and level at inputRate=%d',
  (inputRate) => {
    const chunk = new Int16Array(inputRate / 10).fill(500);

    expect(resampleAudio(chunk, inputRate)).toEqual(new Int16Array(1600).fill(500));
  },
);

it.each([
  [0, 0],
  [583, 0.5],
  [20_000, 1],
])('measures amplitude=%d as level=%d', (amplitude, expectedLevel) => {
  expect(measureLevel(Int16Array.of(amplitude, -amplitude))).toBeCloseTo(expectedLevel);
});

it('formats a duration as minutes and whole seconds', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});

it('gives each clip a share of the waveform that matches its duration', () => {
  const clips = [
    { durationSeconds: 1, levels: [0.1] },
    { durationSeconds: 4, levels: [0.5, 0.9] },
  ];

  expect(sampleLevels(clips, 5)).toEqual([0.1, 0.5, 0.5, 0.9, 0.9]);
});
