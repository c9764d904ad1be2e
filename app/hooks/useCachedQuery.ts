import { useQuery } from '@tanstack/react-query';

import { getDocument, saveDocument } from '@/database/documents';

import { useDatabase } from './useDatabase';

const REFRESH_INTERVAL_MS = 60_000;

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Server data that also opens offline: returns the stored copy at once and refreshes it. */
export function useCachedQuery<Data>(
  key: string,
  fetchData: (signal: AbortSignal) => Promise<Data>,
): QueryState<Data> {
  const database = useDatabase();
  const storedQuery = useQuery({
    queryKey: ['stored', database.userId, key],
    queryFn: () => database.read((connection) => getDocument<Data>(connection, key)),
    staleTime: Infinity,
    gcTime: 0,
  });
  const remoteQuery = useQuery({
    queryKey: ['remote', database.userId, key],
    async queryFn({ signal }) {
      const data = await fetchData(signal);
      await database.write((connection) => saveDocument(connection, key, data), { isSilent: true });
      return data;
    },
    staleTime: REFRESH_INTERVAL_MS,
  });

  const data = remoteQuery.data ?? storedQuery.data ?? undefined;
  const isMissing = data === undefined && !storedQuery.isPending;
  return { data, error: isMissing ? remoteQuery.error : null, refetch: remoteQuery.refetch };
}
