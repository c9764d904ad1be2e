import type { SqlConnection } from '@/services/sqlite';

/** Derived from activities, so that starting a lesson on another device cannot unfinish it. */
export async function listFinishedLessonIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ lessonId: string }>(
    `SELECT DISTINCT subject_id AS lessonId FROM activities WHERE type = 'lesson'`,
    [],
  );
  return rows.map((row) => row.lessonId);
}
