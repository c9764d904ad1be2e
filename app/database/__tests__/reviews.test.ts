import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { getLocalDate } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';
import { buildCardContent } from '@testing/builders';
import { openTestConnection } from '@testing/database';
import { buildCard } from '@testing/records';

import { getActivitySummary } from '../activitySummary';
import { createCard, listDueCards } from '../cards';
import { listRecords, storeServerRecords } from '../records';
import { saveReview, undoReview } from '../reviews';

const session = { id: randomUUID(), startedAt: new Date('2026-05-01T10:00:00.123Z') };
const card = buildCard();
let connection: SqlConnection;

beforeEach(async () => {
  connection = await openTestConnection();
});

function getSummary() {
  return getActivitySummary(connection, getLocalDate(new Date()));
}

it('acceptance check 5: a card graded Again returns in a day, ahead of equal-due cards', async () => {
  const forgottenCard = buildCard({ word: 'mesa', intervalDays: 15, reps: 3 });
  await saveReview(connection, session, buildCard({ word: 'agua' }), 'good');
  await saveReview(connection, session, forgottenCard, 'again');

  expect(await listDueCards(connection, 'es', addDays(session.startedAt, 1))).toMatchObject([
    { word: 'mesa', intervalDays: 1, reps: 0, lapses: 1 },
    { word: 'agua', intervalDays: 1, lapses: 0 },
  ]);
});

it('orders the queue by dueAt before lapses', async () => {
  const earlierCard = buildCard({ word: 'mesa', dueAt: '2026-04-01T00:00:00Z' });
  const laterCard = buildCard({ word: 'agua', dueAt: '2026-04-01T00:00:00.500Z', lapses: 4 });
  await storeServerRecords(connection, [laterCard, earlierCard]);

  expect(await listDueCards(connection, 'es', session.startedAt)).toEqual([earlierCard, laterCard]);
});

it.each([{ targetLang: 'de' }, { dueAt: '2026-05-01T10:00:00.124Z' }] as const)(
  'omits a card with %j from the queue',
  async (overrides) => {
    await storeServerRecords(connection, [buildCard(overrides)]);

    expect(await listDueCards(connection, 'es', session.startedAt)).toEqual([]);
  },
);

it('keeps the review of a word that is saved again', async () => {
  await saveReview(connection, session, card, 'good');

  await createCard(connection, buildCardContent({ word: ' La  Fresa' }), new Date());

  expect(await listRecords(connection, 'card')).toMatchObject([{ word: 'la fresa', reps: 1 }]);
});

it('counts a session for the streak after its first grade', async () => {
  await saveReview(connection, session, card, 'again');

  expect((await getSummary()).streak.current).toBe(1);
});

it.each([
  ['the same session', session],
  ['a later session', { ...session, id: randomUUID() }],
])('gives no second XP for an undone card that is graded in %s', async (_, nextSession) => {
  await saveReview(connection, session, card, 'again');
  await undoReview(connection, card);

  await saveReview(connection, nextSession, card, 'good');
  await saveReview(connection, nextSession, buildCard({ word: 'mesa' }), 'good');

  expect((await getSummary()).totalXp).toBe(2);
});
