import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import type { StateStorage } from 'zustand/middleware';

export type KeyValueStorage = StateStorage;

export const nativeKeyValueStorage: KeyValueStorage = Storage;

export const nativeKeychain: KeyValueStorage = {
  getItem: getItemAsync,
  // With this option, an iOS backup does not carry the session token to another device.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
