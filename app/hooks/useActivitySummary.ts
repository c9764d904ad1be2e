import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getActivitySummary, getLastActivityRowId } from '@/database/activitySummary';
import { type ActivitySummary, getLocalDate } from '@/domain/activities';

import type { QueryState } from './useCachedQuery';
import { useCurrentTime } from './useCurrentTime';
import { useDatabase, useLocalQuery } from './useDatabase';

/**
 * Returns the streak and XP of the whole account, across its courses. The query reads every active
 * day, so it runs again only for a new activity or date, and only on a focused screen.
 */
export function useActivitySummary(): QueryState<ActivitySummary> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const today = getLocalDate(useCurrentTime());
  const rowIdQuery = useLocalQuery(['lastActivityRowId'], getLastActivityRowId);
  const summaryQuery = useQuery({
    queryKey: ['activitySummary', database.userId, today, rowIdQuery.data],
    queryFn: () => database.read((connection) => getActivitySummary(connection, today)),
    enabled: isFocused && rowIdQuery.isSuccess,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { error, refetch } = rowIdQuery.error ? rowIdQuery : summaryQuery;
  return { data: summaryQuery.data, error, refetch };
}
