import { useNavigation } from '@react-navigation/native';
import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModuleRead } from '@/api/generated';
import { listDownloads } from '@/database/downloads';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { Download } from '@/domain/downloads';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';
import { DownloadQueue } from '@/sync/DownloadQueue';

import { useDatabase, useLocalQuery } from './useDatabase';
import { useIsModuleOpen } from './useIsModuleOpen';
import { useLocalization } from './useLocalization';

const BYTES_PER_MEGABYTE = 1_000_000;

const queuesByDatabase = new WeakMap<LocalDatabase, DownloadQueue>();

function useDownloadQueue(): DownloadQueue {
  const { files } = useServices();
  const database = useDatabase();
  const queue = queuesByDatabase.get(database) ?? new DownloadQueue(files, database);
  queuesByDatabase.set(database, queue);
  return queue;
}

/** Runs the signed-in account's downloads, whichever screen is open. Call it once. */
export function useBackgroundDownloads(): void {
  const queue = useDownloadQueue();
  useEffect(() => queue.startProcessing(), [queue]);
}

export function useDownloads(): UseQueryResult<Download[]> {
  return useLocalQuery(['downloads'], listDownloads);
}

type DownloadActions = Record<
  'startDownload' | 'cancelDownload' | 'removeDownload',
  (module: ModuleRead) => void
>;

export function useDownloadActions(): DownloadActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useDownloadQueue();
  const isModuleOpen = useIsModuleOpen();
  return {
    startDownload(module) {
      if (!isModuleOpen(module)) return navigation.navigate('Paywall');
      if (!onlineManager.isOnline()) showToast(t('courses.download.offlineMessage'));
      queue.enqueueDownload(module).catch(showErrorToast);
    },
    cancelDownload: (module) => void queue.cancelDownload(module.id).catch(showErrorToast),
    removeDownload: (module) => void queue.removeDownload(module.id).catch(showErrorToast),
  };
}

export function useFormatSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  return (sizeBytes) =>
    t('courses.megabytes', {
      size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 }),
    });
}

/** Returns the count and size of the installed packs as text, or undefined when there are none. */
export function useDownloadSummary(): string | undefined {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const installedDownloads = useDownloads().data?.filter(({ version }) => version !== null);
  if (!installedDownloads?.length) return undefined;
  return t('courses.downloads.summary', {
    count: installedDownloads.length,
    size: formatSize(sumBy(installedDownloads, ({ sizeBytes }) => sizeBytes)),
  });
}
