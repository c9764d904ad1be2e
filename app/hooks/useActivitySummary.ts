import { getActivitySummary } from '@/database/activitySummary';
import { type ActivitySummary, getLocalDate } from '@/domain/activities';

import type { QueryState } from './useCachedQuery';
import { useCurrentTime } from './useCurrentTime';
import { useLocalQuery } from './useDatabase';

/** Returns the streak and XP of the whole account, across its courses. */
export function useActivitySummary(): QueryState<ActivitySummary> {
  const today = getLocalDate(useCurrentTime());
  return useLocalQuery(['activitySummary', today], (connection) =>
    getActivitySummary(connection, today),
  );
}
