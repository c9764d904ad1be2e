import { invariant } from 'es-toolkit';

import { type ActivitySummary, summarizeActivities } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';

export async function getActivitySummary(
  connection: SqlConnection,
  today: string,
  excludedActivityIds: string[] = [],
): Promise<ActivitySummary> {
  // One JSON value crosses from native code faster than thousands of rows.
  const row = await connection.getFirstAsync<{ days: string }>(
    `WITH excluded_totals AS (
       SELECT local_date, type, sum(xp) AS excluded_xp, count(*) AS excluded_count FROM activities
       WHERE id IN (SELECT value FROM json_each(?)) GROUP BY local_date, type
     ), days AS (
       SELECT local_date, sum(xp - coalesce(excluded_xp, 0)) AS xp,
         json_group_object(type, count - coalesce(excluded_count, 0)) AS counts
       FROM daily_totals LEFT JOIN excluded_totals USING (local_date, type)
       WHERE count > coalesce(excluded_count, 0)
       GROUP BY local_date ORDER BY local_date
     )
     SELECT json_group_array(
       json_object('date', local_date, 'xp', xp, 'countsByType', json(counts))
     ) AS days FROM days`,
    [JSON.stringify(excludedActivityIds)],
  );
  invariant(row, 'an aggregate query returns one row');
  return summarizeActivities(JSON.parse(row.days), today);
}

/** Activities are append-only, so this value changes exactly when one is added. */
export async function getLastActivityRowId(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ rowId: number | null }>(
    'SELECT max(rowid) AS rowId FROM activities',
    [],
  );
  return row?.rowId ?? 0;
}
