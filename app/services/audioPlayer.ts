import { once } from 'es-toolkit';
import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import { waitForAbort } from './abortSignal';
import { enablePlaybackMode, runInAudioSession } from './audioSession';

export const POSITION_INTERVAL_MS = 40;

// iOS can report the pause at the end of a sound before it reports didJustFinish.
const END_TOLERANCE_SECONDS = 0.1;

export interface SoundOptions {
  rate: number;
  startSeconds: number;
  endSeconds: number;
  onPosition: (seconds: number) => void;
  /** Called when the system pauses the sound, as it does for a call or unplugged headphones. */
  onInterruption: () => void;
  signal: AbortSignal;
}

export interface AudioPlayer {
  /** Resolves when the sound ends or `signal` aborts. Rejects when `uri` cannot be played. */
  playSound(uri: string, options: SoundOptions): Promise<void>;
}

async function runPlayer(uri: string, options: SoundOptions): Promise<void> {
  const { rate, startSeconds, endSeconds, onPosition, onInterruption, signal } = options;
  await enablePlaybackMode();
  if (signal.aborted) return;

  const player = createAudioPlayer(
    { uri },
    // iOS otherwise deactivates the session 100 ms after the end, even during a recording.
    { keepAudioSessionActive: true, updateInterval: POSITION_INTERVAL_MS },
  );
  async function startPlayer(): Promise<void> {
    // Without a tolerance of zero, iOS seeks to any convenient position.
    if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
    if (signal.aborted) return;
    player.setPlaybackRate(rate, 'high');
    player.play();
  }
  const completion = new Promise<void>((resolve, reject) => {
    const startPlayerOnce = once(() => void startPlayer().catch(reject));
    let hasPlayed = false;

    function handlePause({ currentTime, duration }: AudioStatus): void {
      if (duration - currentTime <= END_TOLERANCE_SECONDS) resolve();
      else onInterruption();
    }

    player.addListener('playbackStatusUpdate', (status) => {
      hasPlayed ||= status.playing;
      if (status.error) reject(new Error(`playback failed with error=${status.error}`));
      else if (status.didJustFinish || status.currentTime >= endSeconds) resolve();
      else if (status.playing) onPosition(status.currentTime);
      else if (hasPlayed && status.timeControlStatus === 'paused') handlePause(status);
      else if (status.isLoaded) startPlayerOnce();
    });
    if (player.isLoaded) startPlayerOnce();
  });

  try {
    await Promise.race([completion, waitForAbort(signal)]);
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
}

export const nativeAudioPlayer: AudioPlayer = {
  playSound: (uri, options) => runInAudioSession(() => runPlayer(uri, options)),
};
