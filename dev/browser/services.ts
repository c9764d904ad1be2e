import { noop } from 'es-toolkit';
import { BackHandler } from 'react-native';

import { nativeBrowser } from '@/services/browser';
import { nativeNetwork } from '@/services/network';
import { nativeSqlite } from '@/services/sqlite';
import type { Services } from '@/services/types';

import { browserAudioPlayer } from './audioPlayer';
import { browserFiles } from './files';
import { applyFontScale } from './fontScale';
import { browserMicrophone } from './microphone';
import { browserRecordings } from './recordings';
import { BrowserTimePicker } from './TimePicker';
import { createFakeBilling } from '../fakes/billing';
import { fakeGoogleSignIn } from '../fakes/googleSignIn';
import { fakeReminders } from '../fakes/reminders';
import { API_PORT } from '../ports';

// A browser has no hardware back button, and react-native-web reports each listener as an error.
BackHandler.addEventListener = () => ({ remove: noop });

applyFontScale(Number(localStorage.getItem('fontScale') ?? 1));

export const browserServices: Services = {
  // The browser tests store the address of their own server.
  apiUrl:
    localStorage.getItem('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${location.hostname}:${API_PORT}`,
  appearance: { applyTheme: noop },
  audioPlayer: browserAudioPlayer,
  billing: createFakeBilling(
    localStorage,
    new URLSearchParams(location.search).get('billing') ?? undefined,
  ),
  browser: nativeBrowser,
  files: browserFiles,
  googleSignIn: fakeGoogleSignIn,
  haptics: { playPattern: noop },
  keepAwake: { acquireLock: () => noop },
  keychain: localStorage,
  keyValueStorage: localStorage,
  microphone: browserMicrophone,
  network: nativeNetwork,
  recordings: browserRecordings,
  reminders: fakeReminders,
  sqlite: nativeSqlite,
  systemSettings: {
    openAppSettings: async () => alert('Allow the microphone in this browser’s site settings.'),
  },
  TimePicker: BrowserTimePicker,
};
