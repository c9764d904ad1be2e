import { retry } from 'es-toolkit';

import { type ErrorCode, getErrorCode, getRetryDelayMs } from '@/api/errors';
import { exchangeRecords, type SyncPage, type SyncRequest } from '@/api/generated';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { useSyncStore } from '@/stores/sync';

import { syncRecords } from './records';

const UPLOAD_REFUSAL_CODES: ErrorCode[] = ['storage_quota_exceeded', 'invalid_request'];

interface ExchangeOptions {
  signal: AbortSignal;
  onUploadRefusal: (error: unknown) => void;
}

async function fetchPage(body: SyncRequest, signal: AbortSignal): Promise<SyncPage> {
  const { data: page } = await retry(() => exchangeRecords({ body, signal }), {
    signal,
    shouldRetry: (error) => getErrorCode(error) === 'rate_limit_exceeded',
    delay: (_, error) => getRetryDelayMs(error),
  });
  if (page.hasMore) useSyncStore.setState({ pullFraction: page.cursor / page.latestCursor });
  return page;
}

/** Syncs the records with the API. Refused records stay pending and do not prevent the pull. */
export async function runRecordExchange(
  database: LocalDatabase,
  { signal, onUploadRefusal }: ExchangeOptions,
): Promise<void> {
  const sendRequest = (request: SyncRequest): Promise<SyncPage> => fetchPage(request, signal);
  try {
    await syncRecords(database, sendRequest);
  } catch (error) {
    if (!UPLOAD_REFUSAL_CODES.includes(getErrorCode(error))) throw error;
    await syncRecords(database, sendRequest, { isPullOnly: true });
    onUploadRefusal(error);
  }
}
