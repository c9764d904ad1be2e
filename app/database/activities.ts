import { randomUUID } from 'expo-crypto';

import type { ActivityRecord } from '@/api/generated';
import { BASE_XP, getLocalDate } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';

import { enqueueAchievementCheck } from './achievements';
import { insertRecord } from './records';

type NewActivity = Pick<ActivityRecord, 'type' | 'targetLang'> &
  Partial<Pick<ActivityRecord, 'id' | 'subjectId' | 'xp'>>;

/** Pass a stable `id` for an event that may be reported twice: only the first report counts. */
export async function recordActivity(
  connection: SqlConnection,
  { type, targetLang, id = randomUUID(), subjectId = null, xp = BASE_XP[type] }: NewActivity,
): Promise<void> {
  const now = new Date();
  const isInserted = await insertRecord(connection, {
    kind: 'activity',
    id,
    type,
    targetLang,
    subjectId,
    xp,
    localDate: getLocalDate(now),
    updatedAt: now.toISOString(),
  });
  if (isInserted) await enqueueAchievementCheck(connection, id);
}
