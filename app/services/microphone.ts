import { debounce } from 'es-toolkit';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { resampleAudio, SAMPLE_RATE, type Samples } from '@/domain/audio';

import { waitForAbort } from './abortSignal';
import { enablePlaybackMode, runInAudioSession } from './audioSession';

export const STALL_TIMEOUT_MS = 3000;

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /**
   * Reports chunks of about 100 ms until `signal` aborts, and resolves once the microphone is
   * closed. Rejects when the microphone cannot be opened or stops delivering audio.
   */
  captureAudio(onChunk: (samples: Samples) => void, signal: AbortSignal): Promise<void>;
}

async function streamAudio(
  onChunk: (samples: Samples) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
  });
  const stallController = new AbortController();
  // A call or a new headset stops the iOS audio engine, and expo-audio emits no event for it.
  const restartStallTimeout = debounce(() => stallController.abort(), STALL_TIMEOUT_MS);
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    restartStallTimeout();
    // Hardware that lacks the requested sample rate delivers another one.
    if (!signal.aborted) onChunk(resampleAudio(new Int16Array(data), sampleRate));
  });
  try {
    await stream.start();
    restartStallTimeout();
    await Promise.race([waitForAbort(signal), waitForAbort(stallController.signal)]);
    if (!signal.aborted) throw new Error(`no audio within timeoutMs=${STALL_TIMEOUT_MS}`);
  } finally {
    restartStallTimeout.cancel();
    subscription.remove();
    stream.stop();
    stream.release();
    await enablePlaybackMode();
  }
}

export function createNativeMicrophone(): Microphone {
  let hasRequestedPermission = false;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      // Android also reports an expired "Only this time" as denied, so each launch may ask once.
      return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      hasRequestedPermission = true;
      return granted ? 'granted' : 'denied';
    },
    captureAudio: (onChunk, signal) => runInAudioSession(() => streamAudio(onChunk, signal)),
  };
}
