import type { LessonProgressRecord, LessonRead, ModuleRead, TargetLanguage } from '@/api/generated';
import { BASE_XP } from '@/domain/activities';
import { getLevelCompletion } from '@/domain/courseProgress';
import { getLessonXp, getQuizQuestions, getVocabulary } from '@/domain/lessons';
import { getScoreFraction, type QuizScore } from '@/domain/questionQueue';
import type { Question } from '@/domain/questions';
import type { SqlConnection } from '@/services/sqlite';

import { recordActivity } from './activities';
import { createCard, createCardContent } from './cards';
import { getDocument, saveDocument } from './documents';
import { getRecord, saveRecord } from './records';

type QuestionsByLessonId = Record<string, Question[]>;

export interface LessonResult {
  score: QuizScore;
  xp: number;
  /** The words that had no flashcard before. */
  newWords: string[];
  isLevelFinished: boolean;
}

/** Derived from activities, so that starting a lesson on another device cannot unfinish it. */
export async function listFinishedLessonIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ lessonId: string }>(
    `SELECT DISTINCT subject_id AS lessonId FROM activities WHERE type = 'lesson'`,
    [],
  );
  return rows.map((row) => row.lessonId);
}

export async function getResumeStepIndex(
  connection: SqlConnection,
  lessonId: string,
): Promise<number> {
  const progress = await getRecord(connection, 'lessonProgress', lessonId);
  return progress?.status === 'inProgress' ? progress.stepIndex : 0;
}

/** Keeps the best score of all attempts. */
export async function saveLessonProgress(
  connection: SqlConnection,
  progress: Pick<LessonProgressRecord, 'id' | 'status' | 'stepIndex'>,
  scorePercentage = 0,
): Promise<void> {
  const previous = await getRecord(connection, 'lessonProgress', progress.id);
  const score = Math.max(scorePercentage, previous?.score ?? 0);
  await saveRecord(connection, { kind: 'lessonProgress', ...progress, score });
}

function getQuestionsKey(targetLang: TargetLanguage): string {
  return `finishedQuestions/${targetLang}`;
}

/** Returns the quiz questions of the lessons finished on this device, which may not be downloaded. */
export async function listFinishedQuestions(
  connection: SqlConnection,
  targetLang: TargetLanguage,
): Promise<Question[]> {
  const questions = await getDocument<QuestionsByLessonId>(connection, getQuestionsKey(targetLang));
  return Object.values(questions ?? {}).flat();
}

async function saveFinishedQuestions(connection: SqlConnection, lesson: LessonRead): Promise<void> {
  const key = getQuestionsKey(lesson.targetLang);
  const questions = await getDocument<QuestionsByLessonId>(connection, key);
  await saveDocument(connection, key, { ...questions, [lesson.id]: getQuizQuestions(lesson) });
}

async function createLessonCards(connection: SqlConnection, lesson: LessonRead): Promise<string[]> {
  const dueAt = new Date();
  const newWords: string[] = [];
  for (const entry of getVocabulary(lesson)) {
    const content = createCardContent(lesson.targetLang, entry);
    if (await createCard(connection, content, dueAt)) newWords.push(entry.word);
  }
  return newWords;
}

interface LessonCompletion extends Pick<LessonRead, 'id' | 'targetLang'> {
  score: QuizScore;
  stepCount: number;
  isRepeat: boolean;
}

/** Stores the activity and progress of a course or exam lesson, and returns the XP earned. */
export async function recordLessonCompletion(
  connection: SqlConnection,
  { id, targetLang, score, stepCount, isRepeat }: LessonCompletion,
): Promise<number> {
  const type = isRepeat ? 'repeatedLesson' : 'lesson';
  const xp = isRepeat ? BASE_XP.repeatedLesson : getLessonXp(score);
  await recordActivity(connection, { type, targetLang, subjectId: id, xp });
  await saveLessonProgress(
    connection,
    { id, status: 'done', stepIndex: stepCount - 1 },
    Math.round(100 * getScoreFraction(score)),
  );
  return xp;
}

/** Stores everything that finishing `lesson` earns. `modules` is the lesson's whole course. */
export async function finishLesson(
  connection: SqlConnection,
  { lesson, modules, score }: { lesson: LessonRead; modules: ModuleRead[]; score: QuizScore },
): Promise<LessonResult> {
  const { id, targetLang, level, steps } = lesson;
  const finishedLessonIds = new Set(await listFinishedLessonIds(connection));
  const xp = await recordLessonCompletion(connection, {
    id,
    targetLang,
    score,
    stepCount: steps.length,
    isRepeat: finishedLessonIds.has(id),
  });
  await saveFinishedQuestions(connection, lesson);
  const newWords = await createLessonCards(connection, lesson);

  finishedLessonIds.add(id);
  const isLevelFinished = getLevelCompletion({ modules, finishedLessonIds }, level).fraction === 1;
  if (isLevelFinished) {
    await recordActivity(connection, {
      id: `levelCompletion:${targetLang}:${level}`,
      type: 'levelCompletion',
      targetLang,
      subjectId: level,
    });
  }
  return { score, xp, newWords, isLevelFinished };
}
