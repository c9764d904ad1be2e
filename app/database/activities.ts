import { randomUUID } from 'expo-crypto';

import type { ActivityRecord, ActivityType } from '@/api/generated';
import { type ActivityDay, type ActivityTotals, BASE_XP, getLocalDate } from '@/domain/activities';
import { STREAK_ACTIVITY_TYPES } from '@/domain/streak';
import type { SqlConnection } from '@/services/sqlite';

import { insertRecord } from './records';

type NewActivity = Pick<ActivityRecord, 'type' | 'targetLang'> &
  Partial<Pick<ActivityRecord, 'id' | 'subjectId' | 'xp'>>;

/** Pass a stable `id` for an event that may be reported twice: only the first report counts. */
export async function recordActivity(
  connection: SqlConnection,
  { type, targetLang, id = randomUUID(), subjectId = null, xp = BASE_XP[type] }: NewActivity,
): Promise<void> {
  const now = new Date();
  await insertRecord(connection, {
    kind: 'activity',
    id,
    type,
    targetLang,
    subjectId,
    xp,
    localDate: getLocalDate(now),
    updatedAt: now.toISOString(),
  });
}

export async function getActivityTotals(connection: SqlConnection): Promise<ActivityTotals> {
  // The inner query groups in index order, so that only its few result rows need sorting.
  const days = await connection.getAllAsync<ActivityDay>(
    `SELECT local_date AS date, sum(xp) AS xp,
       total(count) FILTER (WHERE type IN (SELECT value FROM json_each(?))) AS streakActivityCount
     FROM (
       SELECT type, local_date, sum(xp) AS xp, count(*) AS count
       FROM activities GROUP BY type, local_date
     )
     GROUP BY local_date ORDER BY local_date`,
    [JSON.stringify(STREAK_ACTIVITY_TYPES)],
  );
  const counts = await connection.getAllAsync<{ type: ActivityType; count: number }>(
    'SELECT type, count(*) AS count FROM activities GROUP BY type',
    [],
  );
  return { days, countsByType: Object.fromEntries(counts.map((row) => [row.type, row.count])) };
}
