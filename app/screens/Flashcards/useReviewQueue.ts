import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import type { CardRecord } from '@/api/generated';
import { listDueCards } from '@/database/cards';
import type { ReviewSession } from '@/database/reviews';
import { useActiveEnrollment } from '@/hooks/useAccount';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useDatabase } from '@/hooks/useDatabase';

export interface ReviewQueue {
  session: ReviewSession;
  cards: CardRecord[];
}

/** Reads the due cards once, so that grading and sync do not reorder them. `refetch` starts anew. */
export function useReviewQueue({ isEnabled }: { isEnabled: boolean }): QueryState<ReviewQueue> {
  const database = useDatabase();
  const { targetLang } = useActiveEnrollment();
  const screenId = useId();
  return useQuery({
    queryKey: ['reviewQueue', screenId, targetLang],
    async queryFn() {
      const session = { id: randomUUID(), startedAt: new Date() };
      const cards = await database.read((connection) =>
        listDueCards(connection, targetLang, session.startedAt),
      );
      return { session, cards };
    },
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
