import { setAudioModeAsync } from 'expo-audio';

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
