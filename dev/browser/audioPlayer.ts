import { waitForAbort } from '@/services/abortSignal';
import { type AudioPlayer, POSITION_INTERVAL_MS } from '@/services/audioPlayer';

/** expo-audio's own web player leaves a rejection unhandled when a sound is stopped early. */
export const browserAudioPlayer: AudioPlayer = {
  async playSound(uri, { rate, startSeconds, endSeconds, onPosition, signal }) {
    const audio = new Audio(uri);
    audio.playbackRate = rate;
    audio.currentTime = startSeconds;
    const interval = setInterval(() => {
      if (audio.currentTime >= endSeconds) audio.pause();
      else onPosition(audio.currentTime);
    }, POSITION_INTERVAL_MS);
    const completion = new Promise((resolve, reject) => {
      audio.onpause = resolve;
      audio.onerror = reject;
      audio.play().catch(reject);
    });

    try {
      await Promise.race([completion, waitForAbort(signal)]);
    } finally {
      clearInterval(interval);
      audio.pause();
    }
  },
};
