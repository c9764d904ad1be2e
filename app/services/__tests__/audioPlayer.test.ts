import { waitFor } from '@testing-library/react-native';
import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import { nativeAudioPlayer } from '../audioPlayer';

const mockPlayer = {
  addListener: jest.fn(),
  removeAllListeners: jest.fn(),
  seekTo: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: async () => {},
}));

let controller: AbortController;

function emitStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.lastCall[1]({ currentTime: 0, ...status });
}

async function startSegment() {
  const onPosition = jest.fn();
  const onInterruption = jest.fn();
  const completion = nativeAudioPlayer.playSound('file:///clip.mp3', {
    rate: 0.75,
    startSeconds: 1,
    endSeconds: 2,
    onPosition,
    onInterruption,
    signal: controller.signal,
  });
  await waitFor(() => emitStatus({ isLoaded: true }));
  return { onPosition, onInterruption, completion };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  controller = new AbortController();
});

afterEach(async () => {
  controller.abort();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

it('plays from exactly startSeconds at the given rate', async () => {
  await startSegment();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(1, 0, 0);
  expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('keeps the audio session active for a recording that follows', async () => {
  await startSegment();

  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]?.keepAudioSessionActive).toBe(true);
});

it('reports the position', async () => {
  const { onPosition } = await startSegment();

  emitStatus({ playing: true, currentTime: 1.5 });

  expect(onPosition).toHaveBeenCalledWith(1.5);
});

it.each([{ didJustFinish: true }, { currentTime: 2 }])(
  'releases the player at %j',
  async (status) => {
    const { completion } = await startSegment();

    emitStatus(status);
    await completion;

    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  },
);

it.each([
  { timeControlStatus: 'paused', duration: 3, expectedCount: 1 },
  { timeControlStatus: 'paused', duration: 1.5, expectedCount: 0 },
  { timeControlStatus: 'waitingToPlayAtSpecifiedRate', duration: 3, expectedCount: 0 },
])(
  'reports $expectedCount interruptions for $timeControlStatus at 1.5 of $duration s',
  async ({ expectedCount, ...status }) => {
    const { onInterruption } = await startSegment();
    emitStatus({ playing: true });

    emitStatus({ ...status, playing: false, currentTime: 1.5 });

    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  },
);

it('stops when the signal aborts', async () => {
  const { completion } = await startSegment();

  controller.abort();
  await completion;

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

it('rejects when the source fails', async () => {
  const { completion } = await startSegment();

  emitStatus({ error: 'Source error' });

  await expect(completion).rejects.toThrow('Source error');
});
