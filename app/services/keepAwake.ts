import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(tag: string): () => void;
}

export const nativeKeepAwake: KeepAwake = {
  acquireLock(tag) {
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
