import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptRead } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { StateView } from '@/components/states/StateView';
import { Button, Page, Spinner } from '@/design-system';

import { useExamFormat } from '../useExamFormat';

export function ScoringPage({ attempt }: { attempt: ExamAttemptRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle } = useExamFormat();
  return (
    <Page header={<FlowHeader title={formatTitle(attempt)} />}>
      <StateView
        pose="thinking"
        title={t('exams.scoring.title')}
        message={t('exams.scoring.message')}
        actions={
          <Button
            variant="secondary"
            label={t('exams.scoring.leave')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <Spinner color="brand" />
      </StateView>
    </Page>
  );
}
