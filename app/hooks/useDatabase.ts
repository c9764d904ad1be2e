import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { LocalDatabase } from '@/database/LocalDatabase';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import type { SqlConnection, Sqlite } from '@/services/sqlite';

import { useUser } from './useAccount';

const LOCAL_QUERY_KEY = 'local';

const databasesByUserId = new Map<string, LocalDatabase>();

/** Returns the same instance each time an account signs in, so that a file has one connection. */
export function getLocalDatabase(sqlite: Sqlite, userId: string): LocalDatabase {
  let database = databasesByUserId.get(userId);
  if (!database) {
    database = new LocalDatabase(sqlite, userId);
    database.addChangeListener(
      () => void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY, userId] }),
    );
    databasesByUserId.set(userId, database);
  }
  return database;
}

export function useDatabase(): LocalDatabase {
  return getLocalDatabase(useServices().sqlite, useUser().id);
}

/** Reads from the device's database, and reads again after every write, including a sync. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (connection: SqlConnection) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, database.userId, ...key],
    queryFn: () => database.read(readData),
    // A screen that opens again must not start from an outdated result.
    gcTime: 0,
  });
}

/** Writes to the device's database in one transaction, and shows a toast when that fails. */
export function useLocalMutation<Result, Variables = void>(
  writeData: (connection: SqlConnection, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  return useMutation<Result, Error, Variables>({
    mutationFn: (variables: Variables) =>
      database.write((connection) => writeData(connection, variables)),
    onError: showErrorToast,
  });
}
