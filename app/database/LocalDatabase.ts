import { Mutex, noop, once } from 'es-toolkit';

import type { SqlConnection, Sqlite } from '@/services/sqlite';

import { migrateDatabase } from './migrations';

// A negative cache_size is in KiB. The default 2 MB is smaller than a large account's indexes.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One account's database file, opened on first use. Operations run one at a time, because
 * expo-sqlite lets unrelated statements join an open transaction. They must not be nested.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly changeListeners = new Set<() => void>();
  private readonly fileName: string;
  private connection: SqlConnection | null = null;
  private changeCount = 0;
  private isDeleted = false;

  constructor(
    private readonly sqlite: Sqlite,
    readonly userId: string,
  ) {
    this.fileName = `${userId}.db`;
  }

  async read<Result>(operation: Operation<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await operation(await this.getConnection());
    } finally {
      this.mutex.release();
    }
  }

  /** Runs `operation` in a transaction. Unless `isSilent`, a changed row notifies the listeners. */
  write<Result>(operation: Operation<Result>, { isSilent = false } = {}): Promise<Result> {
    return this.read(async (connection) => {
      const previousChangeCount = this.changeCount;
      const result = await runTransaction(connection, operation);
      this.changeCount = await countChanges(connection);
      if (!isSilent && this.changeCount > previousChangeCount)
        for (const listener of this.changeListeners) listener();
      return result;
    });
  }

  /** Returns the function that removes `listener`. */
  addChangeListener(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Deletes the file. Later operations fail instead of creating it again. */
  readonly delete = once(() =>
    this.read(async (connection) => {
      this.isDeleted = true;
      await connection.closeAsync();
      await this.sqlite.deleteDatabase(this.fileName);
    }),
  );

  private async getConnection(): Promise<SqlConnection> {
    if (this.isDeleted) throw new Error(`database of userId=${this.userId} is deleted`);
    if (!this.connection) {
      const connection = await this.sqlite.openDatabase(this.fileName);
      await connection.execAsync(CONNECTION_PRAGMAS);
      await runTransaction(connection, migrateDatabase);
      this.connection = connection;
    }
    return this.connection;
  }
}

/** Returns the number of rows that `connection` has changed since it was opened. */
async function countChanges(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ count: number }>(
    'SELECT total_changes() AS count',
    [],
  );
  return row?.count ?? 0;
}

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
}
