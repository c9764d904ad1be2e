import { range } from 'es-toolkit';

import type { CardRecord, PracticedWordRecord } from '@/api/generated';
import { getQuizQuestions } from '@/domain/lessons';
import { loadLesson } from '@testing/lessons';
import { buildCard } from '@testing/records';

import { createQuiz } from '../createQuiz';

function buildNoun(name: string, overrides: Partial<CardRecord> = {}) {
  return buildCard({
    word: `la ${name}`,
    partOfSpeech: 'noun',
    gender: 'feminine',
    translation: { en: `meaning of ${name}` },
    example: `Veo una **${name}**.`,
    ...overrides,
  });
}

function buildPracticedWord(word: string, score: number): PracticedWordRecord {
  return { kind: 'practicedWord', id: `es:${word}`, targetLang: 'es', word, score, updatedAt: '' };
}

const CARDS = range(100).map((index) => buildNoun(`cosa${index}`));

function createTestQuiz(overrides: Partial<Parameters<typeof createQuiz>[0]> = {}) {
  return createQuiz({
    cards: CARDS,
    practicedWords: [],
    lessonQuestions: [],
    uiLanguage: 'en',
    ...overrides,
  });
}

it('has ten questions', () => {
  expect(createTestQuiz()).toHaveLength(10);
});

it('varies the question type', () => {
  expect(new Set(createTestQuiz().map(({ type }) => type))).toEqual(
    new Set(['choice', 'gap', 'match']),
  );
});

it('asks about a lapsed card first', () => {
  const [firstQuestion] = createTestQuiz({ cards: [...CARDS, buildNoun('fresa', { lapses: 1 })] });

  expect(firstQuestion).toMatchObject({ prompt: 'la fresa' });
});

it('asks first to say a word whose pronunciation did not pass', () => {
  const [firstQuestion] = createTestQuiz({ practicedWords: [buildPracticedWord('cosa7', 79)] });

  expect(firstQuestion).toMatchObject({ type: 'speak', answer: 'la cosa7' });
});

it('does not ask to say a word whose pronunciation passed', () => {
  const questions = createTestQuiz({ practicedWords: [buildPracticedWord('cosa7', 80)] });

  expect(questions.map(({ type }) => type)).not.toContain('speak');
});

it('includes three questions of finished lessons', () => {
  const lessonQuestions = getQuizQuestions(loadLesson('es-introduce-yourself'));

  const questions = createTestQuiz({ lessonQuestions });

  expect(questions.filter((question) => lessonQuestions.includes(question))).toHaveLength(3);
});

it('uses only one of two synonyms', () => {
  const cards = [
    ...CARDS.slice(0, 3),
    buildNoun('alcoba', { translation: { en: 'bedroom' }, lapses: 1 }),
    buildNoun('habitación', { translation: { en: 'room, bedroom' } }),
  ];

  expect(JSON.stringify(createTestQuiz({ cards }))).not.toContain('habitación');
});

it('is empty with fewer than four translated words', () => {
  const cards = [...CARDS.slice(0, 3), buildNoun('fresa', { translation: {} })];

  expect(createTestQuiz({ cards })).toEqual([]);
});
