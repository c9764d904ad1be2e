import { noop } from 'es-toolkit';

import { nativeBrowser } from '@/services/browser';
import { nativeNetwork } from '@/services/network';
import { nativeSqlite } from '@/services/sqlite';
import type { Services } from '@/services/types';

import { browserAudioPlayer } from './audioPlayer';
import { browserFiles } from './files';
import { browserMicrophone } from './microphone';
import { browserRecordings } from './recordings';
import { fakeBilling } from '../fakes/billing';
import { fakeGoogleSignIn } from '../fakes/googleSignIn';
import { API_PORT } from '../ports';

export const browserServices: Services = {
  // The browser tests store the address of their own server.
  apiUrl:
    localStorage.getItem('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${location.hostname}:${API_PORT}`,
  appearance: { applyTheme: noop },
  audioPlayer: browserAudioPlayer,
  billing: fakeBilling,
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
  sqlite: nativeSqlite,
  systemSettings: {
    openAppSettings: async () => alert('Allow the microphone in this browser’s site settings.'),
  },
};
