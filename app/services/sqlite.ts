import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export const nativeSqlite: Sqlite = {
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
};
