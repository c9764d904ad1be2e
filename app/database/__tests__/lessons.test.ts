import { buildModule } from '@testing/downloads';
import { loadLesson } from '@testing/lessons';
import { buildCard } from '@testing/records';
import { createInMemorySqlite } from '@testing/sqlite';

import { finishLesson, getResumeStepIndex, listFinishedQuestions } from '../lessons';
import { LocalDatabase } from '../LocalDatabase';
import { insertRecord, listRecords, type SyncRecord } from '../records';

const FIRST_LESSON = loadLesson('es-introduce-yourself');
const SECOND_LESSON = loadLesson('es-say-where-you-are-from');
const MODULES = [buildModule({ lessons: [FIRST_LESSON, SECOND_LESSON] })];

let database: LocalDatabase;

beforeEach(() => {
  database = new LocalDatabase(createInMemorySqlite(), 'user');
});

function finishWithScore(correctCount: number, lesson = SECOND_LESSON) {
  const score = { correctCount, questionCount: 5 };
  return database.write((connection) =>
    finishLesson(connection, { lesson, modules: MODULES, score }),
  );
}

function readRecords<Kind extends SyncRecord['kind']>(kind: Kind, clauses?: string) {
  return database.read((connection) => listRecords(connection, kind, clauses));
}

it.each([
  [0, 20],
  [4, 28],
  [5, 30],
])('awards a quiz score of %i of 5 with %i XP', async (correctCount, xp) => {
  await finishWithScore(correctCount);

  expect(await readRecords('activity')).toMatchObject([
    { type: 'lesson', subjectId: SECOND_LESSON.id, xp },
  ]);
});

it('awards 5 XP for a repeat', async () => {
  await finishWithScore(5);

  await finishWithScore(5);

  expect(await readRecords('activity')).toMatchObject([
    { xp: 30 },
    { type: 'repeatedLesson', xp: 5 },
  ]);
});

it('keeps the best score', async () => {
  await finishWithScore(4);

  await finishWithScore(1);

  expect(await readRecords('lessonProgress')).toMatchObject([{ status: 'done', score: 80 }]);
});

it('starts a finished lesson at its first step', async () => {
  await finishWithScore(5);

  expect(
    await database.read((connection) => getResumeStepIndex(connection, SECOND_LESSON.id)),
  ).toBe(0);
});

it('creates cards only for the words that have none', async () => {
  const reviewedCard = buildCard({ word: 'la ciudad', reps: 3 });
  await database.write((connection) => insertRecord(connection, reviewedCard));

  const { newWords } = await finishWithScore(5);

  expect(newWords).toHaveLength(7);
  expect(await readRecords('card')).toContainEqual(reviewedCard);
});

it('keeps the quiz questions of each finished lesson once', async () => {
  for (const lesson of [FIRST_LESSON, SECOND_LESSON, FIRST_LESSON])
    await finishWithScore(5, lesson);

  expect(await database.read((connection) => listFinishedQuestions(connection, 'es'))).toHaveLength(
    10,
  );
});

it('records a level completion once', async () => {
  for (const lesson of [FIRST_LESSON, SECOND_LESSON, FIRST_LESSON])
    await finishWithScore(5, lesson);

  expect(await readRecords('activity', `WHERE type = 'levelCompletion'`)).toMatchObject([
    { subjectId: 'A1' },
  ]);
});

it('stores nothing when a card cannot be written', async () => {
  await database.write((connection) => connection.execAsync('DROP TABLE cards'));

  await expect(finishWithScore(5)).rejects.toThrow('no such table');

  expect(await readRecords('activity')).toEqual([]);
});
