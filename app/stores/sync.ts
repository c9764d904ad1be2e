import { create } from 'zustand';

interface SyncState {
  /** The scheduler syncs the records whenever this increases. */
  requestCount: number;
  /** True when the next sync also includes the account, which takes three more requests. */
  isAccountRequested: boolean;
  /** The received share, from 0 to 1, of a pull that needs several pages. Otherwise null. */
  pullFraction: number | null;
  /** The failure of the last sync, or null after a success. */
  error: Error | null;
}

export const useSyncStore = create<SyncState>(() => ({
  requestCount: 0,
  isAccountRequested: false,
  pullFraction: null,
  error: null,
}));

export function requestRecordSync(): void {
  useSyncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1, error: null }));
}

export function requestSync(): void {
  useSyncStore.setState({ isAccountRequested: true });
  requestRecordSync();
}
