import { once } from 'es-toolkit';
import { createAudioPlayer } from 'expo-audio';

import { waitForAbort } from './abortSignal';
import { enablePlaybackMode } from './audioSession';

export const POSITION_INTERVAL_MS = 40;

export interface SoundOptions {
  rate: number;
  startSeconds: number;
  endSeconds: number;
  onPosition: (seconds: number) => void;
  signal: AbortSignal;
}

export interface AudioPlayer {
  /** Resolves when the sound ends or `signal` aborts. Rejects when `uri` cannot be played. */
  playSound(uri: string, options: SoundOptions): Promise<void>;
}

export const nativeAudioPlayer: AudioPlayer = {
  async playSound(uri, { rate, startSeconds, endSeconds, onPosition, signal }) {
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
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) reject(new Error(`playback failed with error=${status.error}`));
        else if (status.didJustFinish || status.currentTime >= endSeconds) resolve();
        else if (status.playing) onPosition(status.currentTime);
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
  },
};
