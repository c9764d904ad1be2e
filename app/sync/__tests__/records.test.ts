import { range } from 'es-toolkit';

import type { SyncPage, SyncRequest } from '@/api/generated';
import { getActivitySummary } from '@/database/activitySummary';
import { LocalDatabase } from '@/database/LocalDatabase';
import { insertRecord, listRecords } from '@/database/records';
import { buildActivity, buildCard, buildSyncPage } from '@testing/records';
import { createInMemorySqlite } from '@testing/sqlite';

import { syncRecords } from '../records';

const card = buildCard();
const firstPages = [
  buildSyncPage({ cursor: 1, records: [buildActivity()], hasMore: true }),
  buildSyncPage({ cursor: 2, records: [card], hasMore: true }),
];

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

it('stores the pages after the first in one write', async () => {
  const listener = jest.fn();
  database.addChangeListener(listener);
  const lastPage = buildSyncPage({ cursor: 3, records: [buildActivity()] });

  await syncRecords(database, createSender(...firstPages, lastPage));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('keeps the later version of a record that changed between two pages', async () => {
  const reviewedCard = buildCard({ reps: 1 });
  const lastPage = buildSyncPage({ cursor: 3, records: [reviewedCard] });

  await syncRecords(database, createSender(...firstPages, lastPage));

  expect(await readCards()).toEqual([reviewedCard]);
});

it('stores every record of a pull that fills several batches', async () => {
  const pages = range(1, 13).map((cursor) =>
    buildSyncPage({
      cursor,
      records: range(2000).map(() => buildActivity({ xp: 1 })),
      hasMore: cursor < 12,
    }),
  );

  await syncRecords(database, createSender(...pages));

  expect(
    await database.read((connection) => getActivitySummary(connection, '2026-01-01')),
  ).toMatchObject({ totalXp: 24_000 });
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

describe('after a failure on the third page', () => {
  beforeEach(() =>
    expect(syncRecords(database, createSender(...firstPages))).rejects.toThrow('network failure'),
  );

  it('has stored the second page', async () => {
    expect(await readCards()).toEqual([card]);
  });

  it('resumes at the cursor of the second page', async () => {
    const sendRequest = createSender(buildSyncPage({ cursor: 3 }));

    await syncRecords(database, sendRequest);

    expect(sendRequest.mock.calls).toMatchObject([[{ cursor: 2 }]]);
  });
});
