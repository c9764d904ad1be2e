import { type LessonRead, Level, type VocabularyEntry } from '@/api/generated/types.gen';

import { BASE_XP } from './activities';
import { getScoreFraction, type QuizScore } from './questionQueue';
import type { Question } from './questions';

const MAX_QUIZ_BONUS_XP = 10;

export function getLessonXp(score: QuizScore): number {
  return BASE_XP.lesson + Math.round(MAX_QUIZ_BONUS_XP * getScoreFraction(score));
}

export function getNextLevel(level: Level): Level | null {
  const levels = Object.values(Level);
  return levels[levels.indexOf(level) + 1] ?? null;
}

export function getVocabulary(lesson: LessonRead): VocabularyEntry[] {
  return lesson.steps.flatMap((step) => (step.type === 'vocab' ? step.payload : []));
}

export function getQuizQuestions(lesson: LessonRead): Question[] {
  return lesson.steps.flatMap((step) => (step.type === 'quiz' ? step.payload : []));
}
