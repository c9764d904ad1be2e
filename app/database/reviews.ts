import type { CardRecord } from '@/api/generated';
import { getLocalDate } from '@/domain/activities';
import { type Grade, scheduleCard } from '@/domain/scheduling';
import type { SqlConnection } from '@/services/sqlite';

import { recordActivity } from './activities';
import { getDocument, saveDocument } from './documents';
import { saveRecord } from './records';

// Activities are append-only, so an undone review keeps its XP and the next review earns none.
const HAS_UNDONE_REVIEW_KEY = 'hasUndoneReview';

export interface ReviewSession {
  id: string;
  startedAt: Date;
}

export async function saveReview(
  connection: SqlConnection,
  session: ReviewSession,
  card: CardRecord,
  grade: Grade,
): Promise<void> {
  const { targetLang } = card;
  await saveRecord(connection, scheduleCard(card, grade, session.startedAt));
  // The date makes a session that continues after midnight count for both days.
  const sessionActivityId = `${session.id}:${getLocalDate(new Date())}`;
  await recordActivity(connection, { id: sessionActivityId, type: 'reviewSession', targetLang });

  if (await getDocument<boolean>(connection, HAS_UNDONE_REVIEW_KEY)) {
    await saveDocument(connection, HAS_UNDONE_REVIEW_KEY, false);
  } else {
    const id = `${session.id}:${card.id}`;
    await recordActivity(connection, { id, type: 'cardReview', targetLang });
  }
}

export async function undoReview(
  connection: SqlConnection,
  cardBeforeReview: CardRecord,
): Promise<void> {
  await saveRecord(connection, cardBeforeReview);
  await saveDocument(connection, HAS_UNDONE_REVIEW_KEY, true);
}

export async function countReviews(connection: SqlConnection, localDate: string): Promise<number> {
  const row = await connection.getFirstAsync<{ count: number }>(
    `SELECT count(*) AS count FROM activities WHERE type = 'cardReview' AND local_date = ?`,
    [localDate],
  );
  return row?.count ?? 0;
}
