import { range } from 'es-toolkit';

import type { SyncPage, SyncRequest } from '@/api/generated';
import { LocalDatabase } from '@/database/LocalDatabase';
import { insertRecord, listRecords } from '@/database/records';
import { buildActivity, buildCard, buildSyncPage } from '@testing/records';
import { createInMemorySqlite } from '@testing/sqlite';

import { syncRecords } from '../records';

const card = buildCard();
const firstPage = buildSyncPage({ cursor: 1, records: [card], hasMore: true });

let database: LocalDatabase;

beforeEach(() => {
  database = new LocalDatabase(createInMemorySqlite(), 'user');
});

/** Returns a `sendRequest` that answers with `pages` in order, and then fails. */
function createSender(...pages: SyncPage[]) {
  const sendRequest = jest.fn<Promise<SyncPage>, [SyncRequest]>();
  for (const page of pages) sendRequest.mockResolvedValueOnce(page);
  return sendRequest.mockRejectedValue(new Error('network failure'));
}

function readCards() {
  return database.read((connection) => listRecords(connection, 'card'));
}

it('stores consecutive pages in one write', async () => {
  const listener = jest.fn();
  database.addChangeListener(listener);
  const lastPage = buildSyncPage({ cursor: 2, records: [buildActivity()] });

  await syncRecords(database, createSender(firstPage, lastPage));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps the later version of a record that changed between two pages', async () => {
  const reviewedCard = buildCard({ reps: 1 });
  const lastPage = buildSyncPage({ cursor: 2, records: [reviewedCard] });

  await syncRecords(database, createSender(firstPage, lastPage));

  expect(await readCards()).toEqual([reviewedCard]);
});

it('uploads at most 500 records per request, across record kinds', async () => {
  await database.write(async (connection) => {
    for (const record of [card, ...range(500).map(() => buildActivity())])
      await insertRecord(connection, record);
  });
  const sendRequest = createSender(buildSyncPage({ cursor: 500 }), buildSyncPage({ cursor: 501 }));

  await syncRecords(database, sendRequest);

  expect(sendRequest.mock.calls.map(([{ records }]) => records.length)).toEqual([500, 1]);
});

describe('after a failure on the second page', () => {
  beforeEach(() =>
    expect(syncRecords(database, createSender(firstPage))).rejects.toThrow('network failure'),
  );

  it('has stored the first page', async () => {
    expect(await readCards()).toEqual([card]);
  });

  it('resumes at the cursor of the first page', async () => {
    const sendRequest = createSender(buildSyncPage({ cursor: 2 }));

    await syncRecords(database, sendRequest);

    expect(sendRequest.mock.calls).toMatchObject([[{ cursor: 1 }]]);
  });
});
