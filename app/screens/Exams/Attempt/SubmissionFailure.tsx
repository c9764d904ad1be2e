import cloudOffIcon from '@iconify-icons/fluent/cloud-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/api/errors';
import { ErrorState } from '@/components/states/QueryStates';
import { StateView } from '@/components/states/StateView';
import { Page } from '@/design-system';

import type { StageSubmission } from './useStageSubmission';

interface SubmissionFailureProps {
  header: ReactNode;
  submission: StageSubmission;
}

export function SubmissionFailure({
  header,
  submission: { error, submitStage },
}: SubmissionFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page header={header}>
      {isTransientError(error) ? (
        <StateView
          pose="concerned"
          badge={{ icon: cloudOffIcon, fill: 'lemon' }}
          title={t('common.offline.title')}
          message={t('exams.stage.submissionRetry')}
        />
      ) : (
        <ErrorState error={error} onRetry={submitStage} />
      )}
    </Page>
  );
}
