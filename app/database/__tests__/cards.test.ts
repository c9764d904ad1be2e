import { range } from 'es-toolkit';

import type { SqlConnection } from '@/services/sqlite';
import { openTestConnection } from '@testing/database';
import { buildCard } from '@testing/records';

import { sampleQuizCards } from '../cards';
import { savePracticedWords } from '../practicedWords';
import { storeServerRecords } from '../records';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openTestConnection();
});

function buildCourseCards(count: number, { lapses = 0 } = {}) {
  return range(count).map((index) =>
    buildCard({ word: `palabra ${lapses} ${index}`, partOfSpeech: 'noun', lapses }),
  );
}

it('samples only the course words of the given language', async () => {
  const courseCard = buildCard({ partOfSpeech: 'noun' });
  await storeServerRecords(connection, [
    courseCard,
    buildCard({ word: 'Tengo 20 años.', partOfSpeech: null }),
    buildCard({ word: 'die Erdbeere', targetLang: 'de', partOfSpeech: 'noun' }),
  ]);

  expect(await sampleQuizCards(connection, 'es')).toEqual([courseCard]);
});

it('limits the sample to 1,000 cards', async () => {
  await storeServerRecords(connection, buildCourseCards(1001));

  expect(await sampleQuizCards(connection, 'es')).toHaveLength(1000);
});

it('prefers lapsed cards in a large deck', async () => {
  await storeServerRecords(connection, buildCourseCards(2000));
  await storeServerRecords(connection, buildCourseCards(50, { lapses: 1 }));

  const cards = await sampleQuizCards(connection, 'es');

  expect(cards.filter(({ lapses }) => lapses > 0)).toHaveLength(50);
});

it('adds the card of a mispronounced word to a full sample', async () => {
  const card = buildCard({ word: 'correr', partOfSpeech: 'verb' });
  await storeServerRecords(connection, [...buildCourseCards(1000, { lapses: 1 }), card]);
  await savePracticedWords(connection, 'es', [
    { word: 'correr', score: 79, startSeconds: null, endSeconds: null },
  ]);

  expect(await sampleQuizCards(connection, 'es')).toContainEqual(card);
});
