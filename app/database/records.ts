import { pick } from 'es-toolkit';

import type { SyncPage } from '@/api/generated';
import type { SqlConnection, SqlParameters } from '@/services/sqlite';

export type SyncRecord = SyncPage['records'][number];
type RecordKind = SyncRecord['kind'];
type RecordOfKind<Kind extends RecordKind> = Extract<SyncRecord, { kind: Kind }>;
type RecordChange = { [Kind in RecordKind]: Omit<RecordOfKind<Kind>, 'updatedAt'> }[Exclude<
  RecordKind,
  'activity'
>];

const TABLE_NAMES: Record<RecordKind, string> = {
  card: 'cards',
  lessonProgress: 'lesson_progress',
  practicedWord: 'practiced_words',
  activity: 'activities',
};
const RECORD_KINDS = Object.keys(TABLE_NAMES) as RecordKind[];

/** `clauses` is the constant SQL that follows the table name. Values go in `parameters`. */
export async function listRecords<Kind extends RecordKind>(
  connection: SqlConnection,
  kind: Kind,
  clauses = '',
  parameters: SqlParameters = [],
): Promise<RecordOfKind<Kind>[]> {
  const rows = await connection.getAllAsync<{ record: string }>(
    `SELECT record FROM ${TABLE_NAMES[kind]} ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.record));
}

export async function getRecord<Kind extends RecordKind>(
  connection: SqlConnection,
  kind: Kind,
  id: string,
): Promise<RecordOfKind<Kind> | null> {
  const [record] = await listRecords(connection, kind, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Stores a new record for upload. Returns false, and changes nothing, when its ID exists. */
export async function insertRecord(
  connection: SqlConnection,
  record: SyncRecord,
): Promise<boolean> {
  const { changes } = await connection.runAsync(
    `INSERT OR IGNORE INTO ${TABLE_NAMES[record.kind]} (id, record, is_pending) VALUES (?, ?, TRUE)`,
    [record.id, JSON.stringify(record)],
  );
  return changes > 0;
}

/** Stores a change for upload, with an `updatedAt` that wins over the version it replaces. */
export async function saveRecord(connection: SqlConnection, change: RecordChange): Promise<void> {
  const previous = await getRecord(connection, change.kind, change.id);
  // This device's clock may be behind the one that wrote the previous version.
  const updatedAtMs = Math.max(Date.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
  await connection.runAsync(
    `REPLACE INTO ${TABLE_NAMES[change.kind]} (id, record, is_pending) VALUES (?, ?, TRUE)`,
    [change.id, JSON.stringify({ ...change, updatedAt: new Date(updatedAtMs) })],
  );
}

export async function listPendingRecords(
  connection: SqlConnection,
  limit: number,
): Promise<SyncRecord[]> {
  const queries = Object.values(TABLE_NAMES).map(
    (tableName) => `SELECT record FROM ${tableName} WHERE is_pending`,
  );
  const rows = await connection.getAllAsync<{ record: string }>(
    `${queries.join(' UNION ALL ')} LIMIT ?`,
    [limit],
  );
  return rows.map((row) => JSON.parse(row.record));
}

export async function hasPendingRecords(connection: SqlConnection): Promise<boolean> {
  return (await listPendingRecords(connection, 1)).length > 0;
}

/** Runs one statement per table, with that table's records as a JSON array. */
async function runForEachTable(
  connection: SqlConnection,
  records: Pick<SyncRecord, 'kind'>[],
  createSql: (tableName: string) => string,
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const recordsOfKind = records.filter((record) => record.kind === kind);
    if (recordsOfKind.length > 0) {
      await connection.runAsync(createSql(TABLE_NAMES[kind]), [JSON.stringify(recordsOfKind)]);
    }
  }
}

/** A record that changed again during its upload stays pending. */
export async function markRecordsUploaded(
  connection: SqlConnection,
  records: SyncRecord[],
): Promise<void> {
  await runForEachTable(
    connection,
    records.map((record) => pick(record, ['kind', 'id', 'updatedAt'])),
    (tableName) => `
      UPDATE ${tableName} SET is_pending = FALSE
      WHERE (id, record ->> 'updatedAt') IN
        (SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each(?))`,
  );
}

/** A pending record is kept: the server decides the conflict when that record is uploaded. */
export async function storeServerRecords(
  connection: SqlConnection,
  records: SyncRecord[],
): Promise<void> {
  await runForEachTable(
    connection,
    records,
    // SQLite needs the WHERE clause to parse an upsert from a SELECT.
    (tableName) => `
      INSERT INTO ${tableName} (id, record, is_pending)
      SELECT value ->> 'id', value, FALSE FROM json_each(?) WHERE TRUE
      ON CONFLICT DO UPDATE SET record = excluded.record WHERE NOT is_pending`,
  );
}
