import type { ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { AudioPlayer } from './audioPlayer';
import type { Billing } from './billing';
import type { Browser } from './browser';
import type { Files } from './files';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Recordings } from './recordings';
import type { Reminders } from './reminders';
import type { Sqlite } from './sqlite';
import type { SystemSettings } from './systemSettings';
import type { TimePickerProps } from './TimePicker';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  appearance: Appearance;
  audioPlayer: AudioPlayer;
  billing: Billing;
  browser: Browser;
  /** An account's files lie in the directory named after its user ID. */
  files: Files;
  /** Null when the build has no Google client ID. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keychain: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  microphone: Microphone;
  network: Network;
  recordings: Recordings;
  reminders: Reminders;
  sqlite: Sqlite;
  systemSettings: SystemSettings;
  TimePicker: ComponentType<TimePickerProps>;
}
