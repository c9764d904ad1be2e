import type { SqlConnection } from '@/services/sqlite';

/** A document is a JSON value that stays on this device: a cached response, a draft, a cursor. */
export async function getDocument<Value>(
  connection: SqlConnection,
  key: string,
): Promise<Value | null> {
  const row = await connection.getFirstAsync<{ value: string }>(
    'SELECT value FROM documents WHERE key = ?',
    [key],
  );
  return row && JSON.parse(row.value);
}

export async function saveDocument(
  connection: SqlConnection,
  key: string,
  value: unknown,
): Promise<void> {
  await connection.runAsync('REPLACE INTO documents VALUES (?, ?)', [key, JSON.stringify(value)]);
}
