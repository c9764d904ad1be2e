import { debounce, Mutex, noop } from 'es-toolkit';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

// Longer than the gap between two lines of a dialogue, in which music must not resume.
export const DEACTIVATION_DELAY_MS = 1500;

// On iOS a deactivation stops all running audio, and closing a capture also causes one.
const sessionMutex = new Mutex();

async function runExclusively(operation: () => Promise<void>): Promise<void> {
  await sessionMutex.acquire();
  try {
    await operation();
  } finally {
    sessionMutex.release();
  }
}

const scheduleDeactivation = debounce(() => {
  // A failure only leaves the music paused until the next deactivation.
  runExclusively(() => setIsAudioActiveAsync(false)).catch(noop);
}, DEACTIVATION_DELAY_MS);

/**
 * Runs one playback or capture at a time. Once none follows, it deactivates the iOS audio session,
 * so that the music of other apps resumes. expo-audio activates it again for the next operation.
 */
export function runInAudioSession(operation: () => Promise<void>): Promise<void> {
  return runExclusively(async () => {
    scheduleDeactivation.cancel();
    try {
      await operation();
    } finally {
      // Android releases its audio focus by itself, and a deactivation there disables playback.
      if (Platform.OS === 'ios') scheduleDeactivation();
    }
  });
}

/**
 * On iOS a capture leaves a record-only session in measurement mode, which plays quietly.
 * expo-audio resets that mode only for `doNotMix`, and it resets every omitted field.
 */
export function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
