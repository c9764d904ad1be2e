import { useEffect } from 'react';

import { countDueCards } from '@/database/cards';

import { useActiveEnrollment } from './useAccount';
import { useCurrentTime } from './useCurrentTime';
import { useLocalQuery } from './useDatabase';

/** Counts the due cards of the active course. Returns undefined until the first result. */
export function useDueCardCount(): number | undefined {
  const { targetLang } = useActiveEnrollment();
  const time = useCurrentTime();
  const { data, refetch } = useLocalQuery(['dueCardCount', targetLang], (connection) =>
    countDueCards(connection, targetLang, new Date()),
  );
  // With `time` in the query key, the count would be undefined after each tick.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, time]);
  return data;
}
