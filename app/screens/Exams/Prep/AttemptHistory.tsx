import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteExamAttempt, type ExamAttemptSummary } from '@/api/generated';
import { ConfirmSheet } from '@/components/Sheet';
import { IconButton, ListGroup } from '@/design-system';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';

import { AttemptRow } from './AttemptRow';
import { clearDraft } from '../Attempt/drafts';

interface AttemptHistoryProps {
  attempts: ExamAttemptSummary[];
  onDelete: () => unknown;
}

export function AttemptHistory({ attempts, onDelete }: AttemptHistoryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const deletion = useMutation({
    async mutationFn(attemptId: string) {
      await deleteExamAttempt({ path: { attemptId } });
      await clearDraft(database, attemptId);
      await onDelete();
    },
    onSuccess: () => setSelectedId(null),
    onError: showErrorToast,
  });

  return (
    <>
      {attempts.length > 0 && (
        <ListGroup title={t('exams.tests.attempts')}>
          {attempts.map((attempt) => (
            <AttemptRow
              key={attempt.id}
              attempt={attempt}
              trailing={
                <IconButton
                  icon={deleteIcon}
                  label={t('exams.deletion.action')}
                  onPress={() => setSelectedId(attempt.id)}
                />
              }
              onPress={() => navigation.navigate('ExamAttempt', { attemptId: attempt.id })}
            />
          ))}
        </ListGroup>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={selectedId !== null}
        isLoading={deletion.isPending}
        title={t('exams.deletion.title')}
        message={t('exams.deletion.message')}
        confirmLabel={t('exams.deletion.action')}
        onConfirm={() => selectedId && deletion.mutate(selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
