import { noop } from 'es-toolkit';

import { nativeBrowser } from '@/services/browser';
import { nativeNetwork } from '@/services/network';
import { nativeSqlite } from '@/services/sqlite';
import type { Services } from '@/services/types';

import { browserFiles } from './files';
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
  billing: fakeBilling,
  browser: nativeBrowser,
  files: browserFiles,
  googleSignIn: fakeGoogleSignIn,
  haptics: { playPattern: noop },
  keepAwake: { acquireLock: () => noop },
  keychain: localStorage,
  keyValueStorage: localStorage,
  network: nativeNetwork,
  sqlite: nativeSqlite,
};
