import type { LessonRead, TargetLanguage, Voice } from '@/api/generated';
import type { SqlConnection } from '@/services/sqlite';

export interface DownloadedClip {
  path: string;
  durationSeconds: number;
  levels: number[];
}

export async function findDownloadedLesson(
  connection: SqlConnection,
  lessonId: string,
): Promise<LessonRead | null> {
  const row = await connection.getFirstAsync<{ lesson: string }>(
    'SELECT lesson FROM downloaded_lessons WHERE id = ?',
    [lessonId],
  );
  return row && JSON.parse(row.lesson);
}

export async function findDownloadedClip(
  connection: SqlConnection,
  targetLang: TargetLanguage,
  voice: Voice,
  text: string,
): Promise<DownloadedClip | null> {
  const row = await connection.getFirstAsync<{ clip: string }>(
    `SELECT clip FROM downloaded_clips JOIN downloads USING (module_id)
     WHERE target_lang = ? AND voice = ? AND text = ?`,
    [targetLang, voice, text],
  );
  return row && JSON.parse(row.clip);
}
