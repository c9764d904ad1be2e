import { differenceBy } from 'es-toolkit';

import { type Achievement, groupAchievements } from '@/domain/achievements';
import { getLocalDate } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';

import { getActivitySummary } from './activitySummary';
import { getDocument, saveDocument } from './documents';

const UNCHECKED_IDS_KEY = 'uncheckedActivityIds';

async function listUncheckedIds(connection: SqlConnection): Promise<string[]> {
  return (await getDocument<string[]>(connection, UNCHECKED_IDS_KEY)) ?? [];
}

async function listEarnedAchievements(
  connection: SqlConnection,
  excludedActivityIds: string[],
): Promise<Achievement[]> {
  const summary = await getActivitySummary(
    connection,
    getLocalDate(new Date()),
    excludedActivityIds,
  );
  return groupAchievements(summary).earned;
}

export async function enqueueAchievementCheck(
  connection: SqlConnection,
  activityId: string,
): Promise<void> {
  const activityIds = await listUncheckedIds(connection);
  await saveDocument(connection, UNCHECKED_IDS_KEY, [...activityIds, activityId]);
}

/**
 * Returns the achievements that this device's own activities completed since the previous call.
 * Activities pulled from other devices count toward an achievement but never report it.
 */
export async function dequeueNewAchievements(connection: SqlConnection): Promise<Achievement[]> {
  const activityIds = await listUncheckedIds(connection);
  if (activityIds.length === 0) return [];
  await saveDocument(connection, UNCHECKED_IDS_KEY, []);
  return differenceBy(
    await listEarnedAchievements(connection, []),
    await listEarnedAchievements(connection, activityIds),
    (achievement) => achievement.code,
  );
}
