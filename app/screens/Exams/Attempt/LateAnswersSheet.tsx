import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptRead } from '@/api/generated';
import { Sheet } from '@/components/Sheet';
import { Button, Text } from '@/design-system';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';

import { countLateAnswers, removeClosedDraft } from './drafts';

/** Discards the draft of a stage that has closed, and opens when the server lacks a part of it. */
export function LateAnswersSheet({ attempt }: { attempt: ExamAttemptRead }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const [count, setCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const { id: attemptId, receipt } = attempt;
  const currentStageId = attempt.stage?.id;
  const closeSheet = (): void => setIsOpen(false);

  useEffect(() => {
    async function checkClosedDraft(): Promise<void> {
      const draft = await removeClosedDraft(database, attemptId, currentStageId);
      const lateAnswerCount = draft && receipt ? countLateAnswers(draft, receipt) : 0;
      if (lateAnswerCount === 0) return;
      setCount(lateAnswerCount);
      setIsOpen(true);
    }
    checkClosedDraft().catch(showErrorToast);
  }, [attemptId, currentStageId, database, receipt]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('exams.lateAnswers.title')}
      footer={<Button label={t('common.continue')} onPress={closeSheet} />}
    >
      <Text color="secondary">{t('exams.lateAnswers.message', { count })}</Text>
    </Sheet>
  );
}
