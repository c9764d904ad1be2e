import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { TargetLanguage } from '@/api/generated';
import { sampleQuizCards } from '@/database/cards';
import { listFinishedQuestions } from '@/database/lessons';
import { listRecords } from '@/database/records';
import type { Question } from '@/domain/questions';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useDatabase } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

import { createQuiz } from './createQuiz';

/** Draws questions once per mount. `useLocalQuery` would draw new ones after every sync. */
export function useQuizQuestions(targetLang: TargetLanguage): QueryState<Question[]> {
  const database = useDatabase();
  const { uiLanguage } = useLocalization();
  return useQuery({
    queryKey: ['quizQuestions', useId()],
    queryFn: () =>
      database.read(async (connection) =>
        createQuiz({
          cards: await sampleQuizCards(connection, targetLang),
          practicedWords: await listRecords(connection, 'practicedWord', 'WHERE target_lang = ?', [
            targetLang,
          ]),
          lessonQuestions: await listFinishedQuestions(connection, targetLang),
          uiLanguage,
        }),
      ),
    staleTime: 'static',
    gcTime: 0,
  });
}
