import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import type { CardRecord, TargetLanguage } from '@/api/generated';
import { getDeckSummary, listDueCards } from '@/database/cards';
import type { ReviewSession } from '@/database/reviews';
import { useActiveEnrollment } from '@/hooks/useAccount';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useDatabase } from '@/hooks/useDatabase';
import type { SqlConnection } from '@/services/sqlite';

export interface ReviewQueue {
  session: ReviewSession;
  cards: CardRecord[];
  /** The number of due cards that did not fit into this session. */
  remainingCount: number;
}

async function createReviewQueue(
  connection: SqlConnection,
  targetLang: TargetLanguage,
): Promise<ReviewQueue> {
  const session = { id: randomUUID(), startedAt: new Date() };
  const cards = await listDueCards(connection, targetLang, session.startedAt);
  const { dueCount } = await getDeckSummary(connection, targetLang, session.startedAt);
  return { session, cards, remainingCount: dueCount - cards.length };
}

/** Reads the due cards once, so that grading and sync do not reorder them. `refetch` starts anew. */
export function useReviewQueue({ isEnabled }: { isEnabled: boolean }): QueryState<ReviewQueue> {
  const database = useDatabase();
  const { targetLang } = useActiveEnrollment();
  const screenId = useId();
  return useQuery({
    queryKey: ['reviewQueue', screenId, targetLang],
    queryFn: () => database.read((connection) => createReviewQueue(connection, targetLang)),
    enabled: isEnabled,
    // A sync can empty the queue before it is read. An empty queue is read again when enabled.
    staleTime: ({ state }) => (state.data?.cards.length ? Infinity : 0),
    gcTime: 0,
  });
}
