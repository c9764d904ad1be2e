import type { SyncPage, SyncRequest } from '@/api/generated';
import { getDocument, saveDocument } from '@/database/documents';
import type { LocalDatabase } from '@/database/LocalDatabase';
import {
  listPendingRecords,
  markRecordsUploaded,
  storeServerRecords,
  type SyncRecord,
} from '@/database/records';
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

function storePage(
  database: LocalDatabase,
  page: SyncPage,
  uploadedRecords: SyncRecord[] = [],
): Promise<void> {
  return database.write(async (connection) => {
    await markRecordsUploaded(connection, uploadedRecords);
    await storeServerRecords(connection, page.records);
    await saveDocument(connection, CURSOR_KEY, page.cursor);
  });
}

/** Returns the pages after `startCursor` as one page of about BATCH_SIZE records. */
async function fetchBatch(startCursor: number, sendRequest: SendRequest): Promise<SyncPage> {
  const fetchPage = (cursor: number): Promise<SyncPage> =>
    sendRequest({ cursor, records: [], limit: PULL_PAGE_SIZE });

  let batch = await fetchPage(startCursor);
  while (batch.hasMore && batch.records.length < BATCH_SIZE) {
    try {
      const page = await fetchPage(batch.cursor);
      batch = { ...page, records: batch.records.concat(page.records) };
    } catch {
      // The received pages are kept. The next batch repeats the request and reports its failure.
      break;
    }
  }
  return batch;
}

/** Stores each batch while the next one is fetched. */
async function pullRemainingPages(
  database: LocalDatabase,
  startCursor: number,
  sendRequest: SendRequest,
): Promise<void> {
  let batch = await fetchBatch(startCursor, sendRequest);
  while (batch.hasMore) {
    [batch] = await Promise.all([
      fetchBatch(batch.cursor, sendRequest),
      storePage(database, batch),
    ]);
  }
  await storePage(database, batch);
}

/** Exchanges pages until neither side has a change left. Calls must not overlap. */
export async function syncRecords(
  database: LocalDatabase,
  sendRequest: SendRequest,
  { isPullOnly = false } = {},
): Promise<void> {
  let hasMoreToPush = true;
  while (hasMoreToPush) {
    const request = await database.read(async (connection) => ({
      cursor: await getSyncCursor(connection),
      records: isPullOnly ? [] : await listPendingRecords(connection, PUSH_PAGE_SIZE),
      limit: PULL_PAGE_SIZE,
    }));
    const page = await sendRequest(request);
    if (page.cursor === request.cursor && request.records.length === 0) return;

    await storePage(database, page, request.records);
    if (page.hasMore) await pullRemainingPages(database, page.cursor, sendRequest);
    hasMoreToPush = request.records.length === PUSH_PAGE_SIZE;
  }
}
