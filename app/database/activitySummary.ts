import { type ActivitySummary, summarizeActivities } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';

export async function getActivitySummary(
  connection: SqlConnection,
  today: string,
  excludedActivityIds: string[] = [],
): Promise<ActivitySummary> {
  // The inner query reads only the activities_totals index, which holds rowid but not id.
  const rows = await connection.getAllAsync<{ date: string; xp: number; countsJson: string }>(
    `SELECT local_date AS date, sum(xp) AS xp, json_group_object(type, count) AS countsJson
     FROM (
       SELECT type, local_date, sum(xp) AS xp, count(*) AS count FROM activities
       WHERE rowid NOT IN
         (SELECT rowid FROM activities WHERE id IN (SELECT value FROM json_each(?)))
       GROUP BY type, local_date
     )
     GROUP BY local_date ORDER BY local_date`,
    [JSON.stringify(excludedActivityIds)],
  );
  const days = rows.map(({ countsJson, ...day }) => ({
    ...day,
    countsByType: JSON.parse(countsJson),
  }));
  return summarizeActivities(days, today);
}

/** Activities are append-only, so this value changes exactly when one is added. */
export async function getLastActivityRowId(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ rowId: number | null }>(
    'SELECT max(rowid) AS rowId FROM activities',
    [],
  );
  return row?.rowId ?? 0;
}
