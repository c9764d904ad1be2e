import { debounce, once } from 'es-toolkit';

import { getErrorCode } from '@/api/errors';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { showErrorToast } from '@/i18n/errorMessages';
import type { Services } from '@/services/types';
import { requestSync, useSyncStore } from '@/stores/sync';

import { syncAccount } from './account';
import { queueReceipt } from './purchases';
import { runRecordExchange } from './recordExchange';
import { endSession, eraseAccount, renewTokenIfDue } from './session';
import { subscribeToTriggers } from './triggers';

const RETRY_DELAY_MS = 15_000;

/** Keeps the signed-in account in sync, one sync at a time. Returns the function that stops. */
export function startSyncScheduler(services: Services, database: LocalDatabase): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const scheduleRetry = debounce(requestSync, RETRY_DELAY_MS, { signal });
  const onUploadRefusal = once(showErrorToast);
  let handledRequestCount = useSyncStore.getState().requestCount;
  let isSyncing = false;

  async function syncOnce(): Promise<void> {
    const { isAccountRequested } = useSyncStore.getState();
    useSyncStore.setState({ isAccountRequested: false });
    scheduleRetry.cancel();
    await renewTokenIfDue(signal);
    await runRecordExchange(database, { signal, onUploadRefusal });
    // The account follows the records, because a finished lesson can raise the enrollment's level,
    // and because after sign-in the app opens once the account is loaded.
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
      useSyncStore.setState({ pullFraction: null });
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
