import { focusManager, onlineManager } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';

import { getErrorCode } from '@/api/errors';
import { exchangeRecords } from '@/api/generated';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { hasPendingRecords } from '@/database/records';
import type { Services } from '@/services/types';
import { hasPendingAccountChanges, useAccountStore } from '@/stores/account';
import { requestRecordSync, requestSync, useSyncStore } from '@/stores/sync';

import { syncAccount } from './account';
import { subscribeToNotices } from './notices';
import { queueReceipt } from './purchases';
import { syncRecords } from './records';
import { endSession, eraseAccount, renewTokenIfDue } from './session';

const CHANGE_DELAY_MS = 500;
const RETRY_DELAY_MS = 15_000;
const ACCOUNT_REFRESH_DELAY_MS = 60_000;

/** Requests a sync on reconnect, on foreground, after a local change and on a server notice. */
function subscribeToTriggers(database: LocalDatabase, signal: AbortSignal): (() => void)[] {
  async function requestSyncIfPending(): Promise<void> {
    if (hasPendingAccountChanges(useAccountStore.getState())) requestSync();
    else if (await database.read(hasPendingRecords)) requestRecordSync();
  }
  const handleChange = debounce(requestSyncIfPending, CHANGE_DELAY_MS, { signal });

  // Most notices follow this device's own upload, so the account is read once after the last.
  const scheduleAccountRefresh = debounce(requestSync, ACCOUNT_REFRESH_DELAY_MS, { signal });
  function handleNotice(): void {
    requestRecordSync();
    scheduleAccountRefresh();
  }

  return [
    onlineManager.subscribe((isOnline) => isOnline && requestSync()),
    focusManager.subscribe((isFocused) => isFocused && requestSync()),
    database.addChangeListener(handleChange),
    useAccountStore.subscribe(handleChange),
    subscribeToNotices(handleNotice),
  ];
}

/** Keeps the signed-in account in sync, one sync at a time. Returns the function that stops. */
export function startSyncScheduler(services: Services, database: LocalDatabase): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const scheduleRetry = debounce(requestSync, RETRY_DELAY_MS, { signal });
  let handledRequestCount = useSyncStore.getState().requestCount;
  let isSyncing = false;

  async function syncOnce(): Promise<void> {
    const { isAccountRequested } = useSyncStore.getState();
    useSyncStore.setState({ isAccountRequested: false });
    scheduleRetry.cancel();
    await renewTokenIfDue(signal);
    // After sign-in, the app opens as soon as the account is loaded, however many records follow.
    if (!useAccountStore.getState().entitlement) await syncAccount(signal);
    await syncRecords(database, async (body) => (await exchangeRecords({ body, signal })).data);
    // The account follows the records, because a finished lesson can raise the enrollment's level.
    if (isAccountRequested) await syncAccount(signal);
  }

  async function handleFailure(error: Error): Promise<void> {
    if (signal.aborted) return;
    const code = getErrorCode(error);
    if (code === 'account_deleted') return eraseAccount(services, database);
    if (code === 'unauthorized') return endSession();
    useSyncStore.setState({ error, isAccountRequested: true });
    scheduleRetry();
  }

  async function handleRequests(): Promise<void> {
    while (
      !isSyncing &&
      !signal.aborted &&
      handledRequestCount < useSyncStore.getState().requestCount
    ) {
      handledRequestCount = useSyncStore.getState().requestCount;
      isSyncing = true;
      await syncOnce().catch(handleFailure);
      isSyncing = false;
    }
  }

  const subscriptions = [
    useSyncStore.subscribe(handleRequests),
    services.billing.onEntitlementChange(queueReceipt),
    ...subscribeToTriggers(database, signal),
  ];
  requestSync();
  return () => {
    controller.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
