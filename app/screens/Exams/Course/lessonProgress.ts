import { recordActivity } from '@/database/activities';
import { saveLessonProgress } from '@/database/lessons';
import { getRecord } from '@/database/records';
import { BASE_XP } from '@/domain/activities';
import { getLessonXp } from '@/domain/lessons';
import { getScoreFraction, type QuizScore } from '@/domain/questionQueue';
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
  const type = (await isLessonFinished(connection, id)) ? 'repeatedLesson' : 'lesson';
  const xp = type === 'lesson' ? getLessonXp(score) : BASE_XP.repeatedLesson;
  await recordActivity(connection, { type, targetLang: 'en', subjectId: id, xp });
  await saveLessonProgress(
    connection,
    { id, status: 'done', stepIndex: LESSON_STEPS.length - 1 },
    Math.round(100 * getScoreFraction(score)),
  );
  return xp;
}
