import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, Sqlite, SqlParameters } from '@/services/sqlite';

function createConnection(database: Database): SqlConnection {
  async function getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]> {
    const statement = database.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: database.run(sql, parameters).getRowsModified(),
    }),
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlParameters) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
    closeAsync: async () => database.close(),
  };
}

/** Real SQLite, in memory. */
export function createInMemorySqlite(): Sqlite & { databasesByName: Map<string, Database> } {
  const databasesByName = new Map<string, Database>();
  return {
    databasesByName,
    async openDatabase(name) {
      const database = databasesByName.get(name) ?? new (await initSqlJs()).Database();
      databasesByName.set(name, database);
      return createConnection(database);
    },
    deleteDatabase: async (name) => void databasesByName.delete(name),
  };
}
