import { waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { createNativeMicrophone, STALL_TIMEOUT_MS } from '../microphone';

const mockStream = {
  addListener: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockGetPermission = jest.fn();
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  getRecordingPermissionsAsync: () => mockGetPermission(),
  requestRecordingPermissionsAsync: () => mockGetPermission(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: async () => {},
}));

const PLAYBACK_MODE = expect.objectContaining({
  allowsRecording: false,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
});

let controller = new AbortController();

function startCapture() {
  controller = new AbortController();
  const onChunk = jest.fn();
  return { onChunk, completion: createNativeMicrophone().captureAudio(onChunk, controller.signal) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockStream.addListener.mockReturnValue({ remove: jest.fn() });
});

afterEach(async () => {
  controller.abort();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

it('converts a buffer with another sample rate', async () => {
  const { onChunk } = startCapture();
  await waitFor(() => expect(mockStream.start).toHaveBeenCalled());
  const [, emitBuffer] = mockStream.addListener.mock.lastCall;

  emitBuffer({ data: Int16Array.of(1, 2, 3, 7, 8, 9).buffer, sampleRate: 48_000 });

  expect(onChunk).toHaveBeenCalledWith(Int16Array.of(2, 8));
});

it('closes a stream that is aborted while it starts, and restores playback mode', async () => {
  const { completion } = startCapture();

  controller.abort();
  await completion;

  expect(mockStream.stop).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(PLAYBACK_MODE);
});

it('restores playback mode when the stream fails to start', async () => {
  mockStream.start.mockRejectedValueOnce(new Error('microphone is busy'));

  await expect(startCapture().completion).rejects.toThrow('microphone is busy');

  expect(setAudioModeAsync).toHaveBeenCalledWith(PLAYBACK_MODE);
});

it('rejects when the stream stops delivering audio', async () => {
  const failure = startCapture().completion.catch((error: Error) => error.message);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await failure).toMatch('no audio');
});

it('starts a stream only after the previous one has stopped', async () => {
  startCapture();
  controller.abort();

  startCapture();
  await waitFor(() => expect(mockStream.start).toHaveBeenCalledTimes(2));

  const [stopOrder = Infinity] = mockStream.stop.mock.invocationCallOrder;
  expect(mockStream.start.mock.invocationCallOrder[1]).toBeGreaterThan(stopOrder);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  mockGetPermission.mockResolvedValue(response);

  expect(await createNativeMicrophone().getPermission()).toBe(expectedPermission);
});

it('stays denied after a refusal, although the system could ask again', async () => {
  mockGetPermission.mockResolvedValue({ granted: false, canAskAgain: true });
  const microphone = createNativeMicrophone();

  await microphone.requestPermission();

  expect(await microphone.getPermission()).toBe('denied');
});
