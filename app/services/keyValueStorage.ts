import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import type { StateStorage } from 'zustand/middleware';

export type KeyValueStorage = StateStorage;

export const nativeKeyValueStorage: KeyValueStorage = Storage;

export const nativeKeychain: KeyValueStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
