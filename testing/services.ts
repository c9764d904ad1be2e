import { createElement } from 'react';

import { noStoreBilling } from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/types';

import { API_URL } from './apiMock';
import { createInMemoryFiles } from './files';
import { createFakeMicrophone } from './speech';
import { createInMemorySqlite } from './sqlite';

export function createInMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: API_URL,
    appearance: { applyTheme: jest.fn() },
    audioPlayer: { playSound: jest.fn(async () => {}) },
    billing: noStoreBilling,
    browser: { openUrl: jest.fn(async () => {}) },
    files: createInMemoryFiles(),
    googleSignIn: null,
    haptics: { playPattern: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    keychain: createInMemoryStorage(),
    keyValueStorage: createInMemoryStorage(),
    microphone: createFakeMicrophone(),
    network: { addListener: () => jest.fn() },
    recordings: { uploadAsWav: jest.fn((_, sendRequest) => sendRequest(new Blob())) },
    reminders: {
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn(),
      cancel: jest.fn(),
    },
    sqlite: createInMemorySqlite(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    TimePicker: (props) => createElement('TimePicker', { ...props, testID: 'time-picker' }),
    ...overrides,
  };
}
