import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { DrillPhrase, SpeechAttemptRead } from '@/api/generated';
import { listDrillPhrasesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { recordActivity } from '@/database/activities';
import { savePracticedWords } from '@/database/practicedWords';
import { isPassingScore } from '@/domain/pronunciation';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useDatabase';

interface DrillSession {
  phrasesQuery: UseQueryResult<DrillPhrase[]>;
  /** Equals the number of phrases when the session is finished. */
  phraseIndex: number;
  /** By phrase index. Only stored attempts count, so that the summary's XP is the stored XP. */
  bestAttempts: Record<number, SpeechAttemptRead>;
  recordAttempt: (attempt: SpeechAttemptRead) => void;
  showNextPhrase: () => void;
  restartSession: () => void;
}

interface AttemptOutcome {
  attempt: SpeechAttemptRead;
  isFirstPass: boolean;
}

/** Each attempt is saved at once, so leaving in the middle of a session loses nothing. */
export function useDrillSession(): DrillSession {
  const queryClient = useQueryClient();
  const { targetLang } = useActiveEnrollment();
  const [phraseIndex, setPhraseIndex] = useState(0);
  const [bestAttempts, setBestAttempts] = useState<DrillSession['bestAttempts']>({});

  // Every request draws other phrases, so they are neither refetched nor kept for the next visit.
  const queryOptions = listDrillPhrasesOptions({ query: { targetLang } });
  const phrasesQuery = useQuery({ ...queryOptions, staleTime: Infinity, gcTime: 0 });

  const { mutate: saveOutcome } = useLocalMutation(
    async (connection, { attempt, isFirstPass }: AttemptOutcome) => {
      await savePracticedWords(connection, targetLang, attempt.wordScores);
      if (isFirstPass)
        await recordActivity(connection, { id: attempt.id, type: 'drillPhrase', targetLang });
    },
  );

  return {
    phrasesQuery,
    phraseIndex,
    bestAttempts,
    recordAttempt(attempt) {
      const bestScore = bestAttempts[phraseIndex]?.score ?? 0;
      const isFirstPass = isPassingScore(attempt.score) && !isPassingScore(bestScore);
      const nextAttempts =
        attempt.score >= bestScore ? { ...bestAttempts, [phraseIndex]: attempt } : bestAttempts;
      saveOutcome({ attempt, isFirstPass }, { onSuccess: () => setBestAttempts(nextAttempts) });
    },
    showNextPhrase: () => setPhraseIndex(phraseIndex + 1),
    restartSession() {
      void queryClient.resetQueries({ queryKey: queryOptions.queryKey });
      setPhraseIndex(0);
      setBestAttempts({});
    },
  };
}
