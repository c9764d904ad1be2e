import { nativeAppearance } from './appearance';
import { nativeAudioPlayer } from './audioPlayer';
import { noStoreBilling } from './billing';
import { nativeBrowser } from './browser';
import { nativeFiles } from './files';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeKeychain, nativeKeyValueStorage } from './keyValueStorage';
import { createNativeMicrophone } from './microphone';
import { nativeNetwork } from './network';
import { nativeRecordings } from './recordings';
import { nativeReminders } from './reminders';
import { nativeSqlite } from './sqlite';
import { nativeSystemSettings } from './systemSettings';
import { NativeTimePicker } from './TimePicker';
import type { Services } from './types';

export const nativeServices: Omit<Services, 'apiUrl'> = {
  appearance: nativeAppearance,
  audioPlayer: nativeAudioPlayer,
  billing: noStoreBilling,
  browser: nativeBrowser,
  files: nativeFiles,
  googleSignIn: nativeGoogleSignIn,
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  keychain: nativeKeychain,
  keyValueStorage: nativeKeyValueStorage,
  microphone: createNativeMicrophone(),
  network: nativeNetwork,
  recordings: nativeRecordings,
  reminders: nativeReminders,
  sqlite: nativeSqlite,
  systemSettings: nativeSystemSettings,
  TimePicker: NativeTimePicker,
};
