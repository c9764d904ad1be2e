import type { ModuleRead } from '@/api/generated';

export interface Download {
  /** The module as it was listed when the download was requested. */
  module: ModuleRead;
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  /** The directory of the installed pack, or null when none is installed. */
  localPath: string | null;
  version: number | null;
  sizeBytes: number;
}

export type DownloadStatus = Download['state'] | 'absent' | 'outdated';

export function getDownloadStatus(latestModule: ModuleRead, downloads: Download[]): DownloadStatus {
  const download = downloads.find(({ module }) => module.id === latestModule.id);
  if (!download) return 'absent';
  const isOutdated =
    download.state === 'ready' && latestModule.packVersion > (download.version ?? 0);
  return isOutdated ? 'outdated' : download.state;
}
