import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteExamAttempt } from '@/api/generated';
import { ConfirmSheet } from '@/components/Sheet';
import { Button, IconButton, ListGroup } from '@/design-system';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';

import { AttemptRow } from './AttemptRow';
import type { AttemptHistoryQuery } from './useAttemptHistory';
import { clearDraft } from '../Attempt/drafts';

export function AttemptHistory({ query }: { query: AttemptHistoryQuery }): ReactNode {
  const { data: attempts = [] } = query;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const deletion = useMutation({
    async mutationFn(attemptId: string) {
      await deleteExamAttempt({ path: { attemptId } });
      await clearDraft(database, attemptId);
      await query.refetch();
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
          {query.hasNextPage && (
            <Button
              variant="text"
              size="medium"
              label={t('exams.tests.showOlder')}
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
            />
          )}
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
