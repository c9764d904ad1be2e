import { useEffect } from 'react';

import { type DeckSummary, getDeckSummary } from '@/database/cards';

import { useActiveEnrollment } from './useAccount';
import type { QueryState } from './useCachedQuery';
import { useCurrentTime } from './useCurrentTime';
import { useLocalQuery } from './useDatabase';

/** Returns the card counts of the active course, updated as cards become due. */
export function useDeckSummary(): QueryState<DeckSummary> {
  const { targetLang } = useActiveEnrollment();
  const time = useCurrentTime();
  const { data, error, refetch } = useLocalQuery(['deckSummary', targetLang], (connection) =>
    getDeckSummary(connection, targetLang, new Date()),
  );
  // With `time` in the query key, `data` would be undefined after each tick.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, time]);
  return { data, error, refetch };
}
