import { focusManager, onlineManager } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';

import type { ChangeNotice } from '@/api/generated';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { hasPendingRecords } from '@/database/records';
import { hasPendingAccountChanges, useAccountStore } from '@/stores/account';
import { requestRecordSync, requestSync } from '@/stores/sync';

import { subscribeToNotices } from './notices';
import { getSyncCursor } from './records';

const CHANGE_DELAY_MS = 500;
const ACCOUNT_REFRESH_DELAY_MS = 60_000;

/**
 * Requests a sync on reconnect, on foreground, after a local change and on a server notice.
 * Returns the functions that unsubscribe.
 */
export function subscribeToTriggers(database: LocalDatabase, signal: AbortSignal): (() => void)[] {
  async function requestSyncIfPending(): Promise<void> {
    if (hasPendingAccountChanges(useAccountStore.getState())) requestSync();
    else if (await database.read(hasPendingRecords)) requestRecordSync();
  }
  const handleLocalChange = debounce(requestSyncIfPending, CHANGE_DELAY_MS, { signal });

  async function requestSyncIfBehind(latestCursor: number): Promise<void> {
    if ((await database.read(getSyncCursor)) !== latestCursor) requestRecordSync();
  }
  // Most notices follow this device's own upload, whose response arrives within the delay.
  const handleServerChange = debounce(requestSyncIfBehind, CHANGE_DELAY_MS, { signal });
  const scheduleAccountRefresh = debounce(requestSync, ACCOUNT_REFRESH_DELAY_MS, { signal });

  function handleNotice({ latestCursor }: ChangeNotice): void {
    if (latestCursor) handleServerChange(latestCursor);
    else requestRecordSync();
    scheduleAccountRefresh();
  }

  return [
    onlineManager.subscribe((isOnline) => isOnline && requestSync()),
    focusManager.subscribe((isFocused) => isFocused && requestSync()),
    database.addChangeListener(handleLocalChange),
    useAccountStore.subscribe(handleLocalChange),
    subscribeToNotices(handleNotice),
  ];
}
