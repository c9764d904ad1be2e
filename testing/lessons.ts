import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { memoize } from 'es-toolkit';

import type { LessonRead, Level, TargetLanguage } from '@/api/generated';
import type { Question } from '@/domain/questions';

const LESSON_PATH = /^[abc][12].\d[\w-]+.\d[\w-]+\.json$/;
const SENTENCE_DEFAULTS = { translation: {} };
const QUESTION_DEFAULTS: Record<string, object> = {
  gap: { ...SENTENCE_DEFAULTS, hint: null, alternatives: [], distractors: [] },
  order: { ...SENTENCE_DEFAULTS, alternatives: [] },
  dictation: { ...SENTENCE_DEFAULTS, alternatives: [] },
  speak: SENTENCE_DEFAULTS,
};

/** Reads a content file and fills in the fields that it may omit, as the API does. */
function readLesson(path: string, targetLang: TargetLanguage, level: Level): LessonRead {
  const { id, order, title, grammar, vocab, reading, listening, mistakes, quiz } = JSON.parse(
    readFileSync(path, 'utf8'),
  );
  const moduleId = JSON.parse(readFileSync(join(dirname(path), 'module.json'), 'utf8')).id;
  const examples = grammar.examples.map((example: object) => ({
    ...SENTENCE_DEFAULTS,
    picture: null,
    ...example,
  }));
  const entries = vocab.map((entry: { example: object }) => ({
    gender: null,
    forms: [],
    picture: null,
    ...entry,
    example: { ...SENTENCE_DEFAULTS, ...entry.example },
  }));
  const questions = quiz.map((question: { type: string }) => ({
    ...QUESTION_DEFAULTS[question.type],
    ...question,
  }));
  const steps: LessonRead['steps'] = [
    { type: 'grammar', payload: { table: [], ...grammar, examples } },
    { type: 'vocab', payload: entries },
    { type: 'reading', payload: reading },
    { type: 'listening', payload: listening },
    { type: 'mistakes', payload: mistakes },
    { type: 'quiz', payload: questions },
  ];
  return { id, moduleId, order, title, targetLang, level, steps };
}

/** Returns the lessons of a course in content/courses, in course order. */
export const loadLessons = memoize((targetLang: TargetLanguage): LessonRead[] => {
  const directory = join('content', 'courses', targetLang);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => LESSON_PATH.test(path))
    .sort()
    .map((path) =>
      readLesson(join(directory, path), targetLang, path.slice(0, 2).toUpperCase() as Level),
    );
});

/** A lesson's ID starts with its language. */
export function loadLesson(lessonId: string): LessonRead {
  const lesson = loadLessons(lessonId.slice(0, 2) as TargetLanguage).find(
    ({ id }) => id === lessonId,
  );
  if (!lesson) throw new Error(`no content file has lessonId=${lessonId}`);
  return lesson;
}

export function listStepQuestions(step: LessonRead['steps'][number]): Question[] {
  if (step.type === 'quiz') return step.payload;
  if (step.type !== 'reading' && step.type !== 'listening') return [];
  return step.payload.questions.map((question) => ({ ...question, type: 'choice', reason: {} }));
}
