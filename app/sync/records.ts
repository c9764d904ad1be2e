import type { SyncPage, SyncRequest } from '@/api/generated';
import { getDocument, saveDocument } from '@/database/documents';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { listPendingRecords, markRecordsUploaded, storeServerRecords } from '@/database/records';

const PAGE_SIZE = 500;
const CURSOR_KEY = 'syncCursor';

/** Exchanges pages until neither side has a change left. Calls must not overlap. */
export async function syncRecords(
  database: LocalDatabase,
  sendRequest: (request: SyncRequest) => Promise<SyncPage>,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const request = await database.read(async (connection) => ({
      cursor: (await getDocument<number>(connection, CURSOR_KEY)) ?? 0,
      records: await listPendingRecords(connection, PAGE_SIZE),
    }));
    const page = await sendRequest(request);
    if (page.cursor === request.cursor && request.records.length === 0) return;

    // Screens read again after the last page only, or a long pull would take quadratic time.
    await database.write(
      async (connection) => {
        await markRecordsUploaded(connection, request.records);
        await storeServerRecords(connection, page.records);
        await saveDocument(connection, CURSOR_KEY, page.cursor);
      },
      { isSilent: page.hasMore },
    );
    hasMore = page.hasMore || request.records.length === PAGE_SIZE;
  }
}
