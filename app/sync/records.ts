import type { SyncPage, SyncRequest } from '@/api/generated';
import { getDocument, saveDocument } from '@/database/documents';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { listPendingRecords, markRecordsUploaded, storeServerRecords } from '@/database/records';
import type { SqlConnection } from '@/services/sqlite';

const PUSH_PAGE_SIZE = 500;
const PULL_PAGE_SIZE = 2000;
// A commit rewrites every index page that it touched, and random IDs touch nearly all of them.
const BATCH_SIZE = 20_000;
const CURSOR_KEY = 'syncCursor';

type SendRequest = (request: SyncRequest) => Promise<SyncPage>;

export async function getSyncCursor(connection: SqlConnection): Promise<number> {
  return (await getDocument<number>(connection, CURSOR_KEY)) ?? 0;
}

/** Sends `request`, and appends the following pages to its response until a batch is full. */
async function fetchBatch(request: SyncRequest, sendRequest: SendRequest): Promise<SyncPage> {
  let batch = await sendRequest(request);
  while (batch.hasMore && batch.records.length < BATCH_SIZE) {
    try {
      const page = await sendRequest({ ...request, cursor: batch.cursor, records: [] });
      batch = { ...page, records: batch.records.concat(page.records) };
    } catch {
      // The received pages are kept. The next batch repeats the request and reports its failure.
      break;
    }
  }
  return batch;
}

/** Exchanges pages until neither side has a change left. Calls must not overlap. */
export async function syncRecords(
  database: LocalDatabase,
  sendRequest: SendRequest,
  { isPullOnly = false } = {},
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const request = await database.read(async (connection) => ({
      cursor: await getSyncCursor(connection),
      records: isPullOnly ? [] : await listPendingRecords(connection, PUSH_PAGE_SIZE),
      limit: PULL_PAGE_SIZE,
    }));
    const batch = await fetchBatch(request, sendRequest);
    if (batch.cursor === request.cursor && request.records.length === 0) return;

    await database.write(async (connection) => {
      await markRecordsUploaded(connection, request.records);
      await storeServerRecords(connection, batch.records);
      await saveDocument(connection, CURSOR_KEY, batch.cursor);
    });
    hasMore = batch.hasMore || request.records.length === PUSH_PAGE_SIZE;
  }
}
