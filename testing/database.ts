import { migrateDatabase } from '@/database/migrations';
import type { SqlConnection } from '@/services/sqlite';

import { createInMemorySqlite } from './sqlite';

export async function openTestConnection(): Promise<SqlConnection> {
  const connection = await createInMemorySqlite().openDatabase('test.db');
  await migrateDatabase(connection);
  return connection;
}
