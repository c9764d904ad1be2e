import { onlineManager } from '@tanstack/react-query';

import type { ModuleRead } from '@/api/generated';
import {
  claimNextDownload,
  deleteDownload,
  installPack,
  markDownloadFailed,
  markDownloadQueued,
  requeueInterruptedDownloads,
  revertDownloadRequest,
} from '@/database/downloads';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { i18n } from '@/i18n';
import { showErrorToast } from '@/i18n/errorMessages';
import type { Files } from '@/services/files';
import { useSessionStore } from '@/stores/session';
import { requestSync } from '@/stores/sync';
import { showToast } from '@/stores/toast';

import { deleteUnusedPacks, downloadPack, requeueMissingPacks } from './packFiles';

/** Downloads one account's packs, one at a time. The queue is in SQLite, so it survives a restart. */
export class DownloadQueue {
  private isRunning = false;
  private activeDownload: { moduleId: string; controller: AbortController } | null = null;
  private lastTask = Promise.resolve();

  constructor(
    private readonly files: Files,
    private readonly database: LocalDatabase,
  ) {}

  /** Processes the queue whenever the device is online. Returns the function that stops. */
  startProcessing(): () => void {
    const stopProcessing = (): void => {
      this.isRunning = false;
      this.activeDownload?.controller.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
    const subscriptions = [
      onlineManager.subscribe(() => void this.processQueue()),
      // React unmounts later than sign-out, possibly after account deletion has removed the files.
      useSessionStore.subscribe(({ token }) => token === null && stopProcessing()),
    ];
    this.isRunning = true;
    void this.appendTask(() => requeueMissingPacks(this.files, this.database));
    void this.processQueue();
    return stopProcessing;
  }

  async enqueueDownload(module: ModuleRead): Promise<void> {
    await this.database.write((connection) => markDownloadQueued(connection, module));
    void this.processQueue();
  }

  /** Stops a queued or running download. An installed pack stays. */
  async cancelDownload(moduleId: string): Promise<void> {
    await this.database.write((connection) => revertDownloadRequest(connection, moduleId));
    this.abortDownload(moduleId);
  }

  async removeDownload(moduleId: string): Promise<void> {
    await this.database.write((connection) => deleteDownload(connection, moduleId));
    this.abortDownload(moduleId);
    void this.processQueue();
  }

  /** Runs after all earlier calls, and resolves when nothing is left to do. */
  processQueue(): Promise<void> {
    return this.appendTask(() => this.downloadQueuedPacks());
  }

  private appendTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task).catch((error) => {
      // After account deletion, the database rejects every operation.
      if (this.isRunning) showErrorToast(error);
    });
    return this.lastTask;
  }

  private abortDownload(moduleId: string): void {
    if (this.activeDownload?.moduleId === moduleId) this.activeDownload.controller.abort();
  }

  private async downloadQueuedPacks(): Promise<void> {
    await this.database.write(requeueInterruptedDownloads);
    await deleteUnusedPacks(this.files, this.database);
    while (this.isRunning && onlineManager.isOnline()) {
      const module = await this.database.write(claimNextDownload);
      if (!module || !this.isRunning) return;
      await this.runDownload(module);
      await deleteUnusedPacks(this.files, this.database);
    }
  }

  private async runDownload(module: ModuleRead): Promise<void> {
    const controller = new AbortController();
    this.activeDownload = { moduleId: module.id, controller };
    try {
      const pack = await downloadPack(this.files, this.database.userId, module, controller.signal);
      await this.database.write((connection) => installPack(connection, pack));
    } catch {
      if (controller.signal.aborted) return;
      await this.database.write((connection) => markDownloadFailed(connection, module.id));
      showToast(i18n.t('courses.download.failureMessage'), 'danger');
      // A file download has no error body. A sync detects an expired session or entitlement.
      requestSync();
    } finally {
      this.activeDownload = null;
    }
  }
}
