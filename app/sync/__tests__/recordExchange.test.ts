import type { SyncRequest } from '@/api/generated';
import { LocalDatabase } from '@/database/LocalDatabase';
import { insertRecord, listPendingRecords, listRecords } from '@/database/records';
import { useSyncStore } from '@/stores/sync';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildActivity, buildCard, buildSyncPage } from '@testing/records';
import { createInMemorySqlite } from '@testing/sqlite';

import { runRecordExchange } from '../recordExchange';

const pendingActivity = buildActivity();
const serverCard = buildCard();
const lastPage = buildSyncPage({ cursor: 4, records: [serverCard] });

let database: LocalDatabase;

beforeEach(async () => {
  database = new LocalDatabase(createInMemorySqlite(), 'user');
  await database.write((connection) => insertRecord(connection, pendingActivity));
});
afterEach(() => jest.useRealTimers());

function runExchange(signal = new AbortController().signal) {
  return runRecordExchange(database, { signal, onUploadRefusal: jest.fn() });
}

function readPendingRecords() {
  return database.read((connection) => listPendingRecords(connection, 10));
}

it('reports the received share of a pull', async () => {
  const firstPage = buildSyncPage({ cursor: 1, latestCursor: 4, hasMore: true });
  apiMock.onPost('/sync').replyOnce(200, firstPage).onPost('/sync').reply(200, lastPage);

  await runExchange();

  expect(useSyncStore.getState().pullFraction).toBe(0.25);
});

describe('at the rate limit', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    apiMock
      .onPost('/sync')
      .replyOnce(429, buildErrorResponse('rate_limit_exceeded'), { 'retry-after': '40' });
    apiMock.onPost('/sync').reply(200, lastPage);
  });

  it.each([
    { elapsedMs: 39_999, expectedCount: 1 },
    { elapsedMs: 40_000, expectedCount: 2 },
  ])(
    'has sent $expectedCount requests after $elapsedMs ms with Retry-After=40',
    async ({ elapsedMs, expectedCount }) => {
      void runExchange();

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(getRequestBodies('/sync')).toHaveLength(expectedCount);
    },
  );

  it('does not repeat the request after an abort', async () => {
    const controller = new AbortController();
    const exchange = runExchange(controller.signal);
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(exchange).rejects.toThrow('429');
    expect(getRequestBodies('/sync')).toHaveLength(1);
  });
});

describe.each(['storage_quota_exceeded', 'invalid_request'] as const)(
  'when the upload is refused with %s',
  (code) => {
    beforeEach(async () => {
      apiMock.onPost('/sync').reply(({ data }) => {
        const request: SyncRequest = JSON.parse(data);
        return request.records.length > 0 ? [422, buildErrorResponse(code)] : [200, lastPage];
      });
      await runExchange();
    });

    it('keeps the records pending', async () => {
      expect(await readPendingRecords()).toEqual([pendingActivity]);
    });

    it("stores the server's records", async () => {
      expect(await database.read((connection) => listRecords(connection, 'card'))).toEqual([
        serverCard,
      ]);
    });

    it('uploads the records once the server accepts them', async () => {
      apiMock.onPost('/sync').reply(200, buildSyncPage({ cursor: 5 }));

      await runExchange();

      expect(await readPendingRecords()).toEqual([]);
    });
  },
);
