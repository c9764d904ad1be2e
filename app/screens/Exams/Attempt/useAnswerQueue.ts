import { useEffect, useState } from 'react';

import { saveExamAnswers } from '@/api/generated';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';

import { AnswerQueue } from './AnswerQueue';
import { handleStageError } from './attemptQuery';
import { saveDraft } from './drafts';
import type { StageProps } from './stageProps';

/** The calling component must be keyed by the stage's ID. */
export function useAnswerQueue({ attempt, stage, draft }: StageProps): AnswerQueue {
  const database = useDatabase();
  const stageId = stage.id;
  const [queue] = useState(
    () =>
      new AnswerQueue({
        serverAnswers: stage.answers,
        storedAnswers: draft.answers ?? [],
        storeAnswers: (answers) =>
          saveDraft(database, attempt.id, { stageId, answers }).catch(showErrorToast),
        sendAnswers: (answers) => saveExamAnswers({ path: { stageId }, body: { answers } }),
        onRejection: (error) => handleStageError(attempt.id, error),
      }),
  );
  useEffect(() => queue.startSending(), [queue]);
  return queue;
}
