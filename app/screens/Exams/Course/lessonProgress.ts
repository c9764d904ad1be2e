import { recordLessonCompletion, saveLessonProgress } from '@/database/lessons';
import { getRecord } from '@/database/records';
import type { QuizScore } from '@/domain/questionQueue';
import type { SqlConnection } from '@/services/sqlite';

export const LESSON_STEPS = ['technique', 'example', 'practice'] as const;

async function isLessonFinished(connection: SqlConnection, id: string): Promise<boolean> {
  return (await getRecord(connection, 'lessonProgress', id))?.status === 'done';
}

/** A finished lesson stays finished while it is repeated. */
export async function saveStepIndex(
  connection: SqlConnection,
  id: string,
  stepIndex: number,
): Promise<void> {
  if (await isLessonFinished(connection, id)) return;
  await saveLessonProgress(connection, { id, status: 'inProgress', stepIndex });
}

/** Returns the XP earned. */
export async function finishExamLesson(
  connection: SqlConnection,
  id: string,
  score: QuizScore,
): Promise<number> {
  return recordLessonCompletion(connection, {
    id,
    targetLang: 'en',
    score,
    stepCount: LESSON_STEPS.length,
    isRepeat: await isLessonFinished(connection, id),
  });
}
