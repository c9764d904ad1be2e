import { create } from 'zustand';

interface SyncState {
  /** The scheduler syncs whenever this increases. */
  requestCount: number;
  /** The failure of the last sync, or null after a success. */
  error: Error | null;
}

export const useSyncStore = create<SyncState>(() => ({ requestCount: 0, error: null }));

export function requestSync(): void {
  useSyncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1, error: null }));
}
