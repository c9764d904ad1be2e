import { nativeAppearance } from './appearance';
import { noStoreBilling } from './billing';
import { nativeBrowser } from './browser';
import { nativeFiles } from './files';
import { nativeGoogleSignIn } from './googleSignIn';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeKeychain, nativeKeyValueStorage } from './keyValueStorage';
import { nativeNetwork } from './network';
import { nativeSqlite } from './sqlite';
import type { Services } from './types';

export const nativeServices: Omit<Services, 'apiUrl'> = {
  appearance: nativeAppearance,
  billing: noStoreBilling,
  browser: nativeBrowser,
  files: nativeFiles,
  googleSignIn: nativeGoogleSignIn,
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  keychain: nativeKeychain,
  keyValueStorage: nativeKeyValueStorage,
  network: nativeNetwork,
  sqlite: nativeSqlite,
};
