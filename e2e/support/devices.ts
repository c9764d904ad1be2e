import { exchangeRecords, type SyncPage, type SyncRequest } from '@/api/generated';
import { LocalDatabase } from '@/database/LocalDatabase';
import { syncRecords } from '@/sync/records';
import { createInMemorySqlite } from '@testing/sqlite';

import type { Learner } from './api';

/** The app's own database code on an empty SQLite database, without a browser. */
export function createDeviceDatabase(learner: Learner): LocalDatabase {
  return new LocalDatabase(createInMemorySqlite(), learner.user.id);
}

export async function sendSyncRequest({ client }: Learner, body: SyncRequest): Promise<SyncPage> {
  return (await exchangeRecords({ client, body })).data;
}

export function syncDevice(learner: Learner, database: LocalDatabase): Promise<void> {
  return syncRecords(database, (request) => sendSyncRequest(learner, request));
}
