import type { ActivityType } from '@/api/generated';
import { type ActivityDay, type ActivitySummary, summarizeActivities } from '@/domain/activities';
import { STREAK_ACTIVITY_TYPES } from '@/domain/streak';
import type { SqlConnection } from '@/services/sqlite';

// The filter uses rowid, which unlike id is part of the activities_totals index.
const INCLUDED_ACTIVITIES = `activities WHERE rowid NOT IN
  (SELECT rowid FROM activities WHERE id IN (SELECT value FROM json_each(?)))`;

export async function getActivitySummary(
  connection: SqlConnection,
  today: string,
  excludedActivityIds: string[] = [],
): Promise<ActivitySummary> {
  const excludedIdsJson = JSON.stringify(excludedActivityIds);
  // The inner query groups in index order, so that only its few result rows need sorting.
  const days = await connection.getAllAsync<ActivityDay>(
    `SELECT local_date AS date, sum(xp) AS xp,
       total(count) FILTER (WHERE type IN (SELECT value FROM json_each(?))) AS streakActivityCount
     FROM (
       SELECT type, local_date, sum(xp) AS xp, count(*) AS count
       FROM ${INCLUDED_ACTIVITIES} GROUP BY type, local_date
     )
     GROUP BY local_date ORDER BY local_date`,
    [JSON.stringify(STREAK_ACTIVITY_TYPES), excludedIdsJson],
  );
  const counts = await connection.getAllAsync<{ type: ActivityType; count: number }>(
    `SELECT type, count(*) AS count FROM ${INCLUDED_ACTIVITIES} GROUP BY type`,
    [excludedIdsJson],
  );
  const countsByType = Object.fromEntries(counts.map((row) => [row.type, row.count]));
  return summarizeActivities({ days, countsByType }, today);
}
