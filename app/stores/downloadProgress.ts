import { create } from 'zustand';

interface DownloadProgressState {
  /** The transferred share, from 0 to 1, of the one pack that is downloading. */
  fraction: number;
}

export const useDownloadProgressStore = create<DownloadProgressState>(() => ({ fraction: 0 }));
