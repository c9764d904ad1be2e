import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import type { Services } from '@/services/types';

type Storages = Pick<Services, 'keychain' | 'keyValueStorage'>;

// Stores are created on import, before the entry point provides its services.
let storages: Storages | undefined;

export function setStorages(providedStorages: Storages): void {
  storages = providedStorages;
}

export function getPersistOptions<State>(
  name: string,
  storageName: keyof Storages = 'keyValueStorage',
): PersistOptions<State> {
  return {
    name,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => storages?.[storageName].getItem(key) ?? null,
      setItem: (key, value) => storages?.[storageName].setItem(key, value),
      removeItem: (key) => storages?.[storageName].removeItem(key),
    })),
  };
}
