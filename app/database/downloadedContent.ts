import type { LessonRead, TargetLanguage, Voice } from '@/api/generated';
import type { SqlConnection } from '@/services/sqlite';

export interface DownloadedClip {
  path: string;
  durationSeconds: number;
  levels: number[];
}

export interface PackContent {
  lessons: LessonRead[];
  clips: (DownloadedClip & { text: string; voice: Voice })[];
}

export async function replaceDownloadedContent(
  connection: SqlConnection,
  moduleId: string,
  { lessons, clips }: PackContent,
): Promise<void> {
  await connection.runAsync('DELETE FROM downloaded_lessons WHERE module_id = ?', [moduleId]);
  await connection.runAsync('DELETE FROM downloaded_clips WHERE module_id = ?', [moduleId]);
  await connection.runAsync(
    `INSERT INTO downloaded_lessons SELECT value ->> 'id', ?, value FROM json_each(?)`,
    [moduleId, JSON.stringify(lessons)],
  );
  await connection.runAsync(
    `INSERT INTO downloaded_clips
     SELECT value ->> 'text', value ->> 'voice', ?, value FROM json_each(?)`,
    [moduleId, JSON.stringify(clips)],
  );
}

/** A lesson that moved to another module can be in two packs. The later download wins. */
export async function findDownloadedLesson(
  connection: SqlConnection,
  lessonId: string,
): Promise<LessonRead | null> {
  const row = await connection.getFirstAsync<{ lesson: string }>(
    'SELECT lesson FROM downloaded_lessons WHERE id = ? ORDER BY rowid DESC',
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
