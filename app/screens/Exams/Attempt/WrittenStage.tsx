import cloudOffIcon from '@iconify-icons/fluent/cloud-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { submitExamStage } from '@/api/generated';
import { Column } from '@/design-system';
import { countUnanswered, listQuestions } from '@/domain/examQuestions';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { AnswerQueue } from './AnswerQueue';
import { PartsPage } from './PartsPage';
import { StageHeader } from './StageHeader';
import type { StageProps } from './stageProps';
import { StatusBanner } from './StatusBanner';
import { SubmissionFailure } from './SubmissionFailure';
import { TimedQuestionPage } from './TimedQuestionPage';
import { useAnswerQueue } from './useAnswerQueue';
import { useStageSubmission } from './useStageSubmission';

function WrittenStageHeader({
  attempt,
  stage,
  queue,
}: StageProps & { queue: AnswerQueue }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { answers, isRetrying } = useStore(queue.store);
  const questionCount = stage.lastNumber - stage.firstNumber + 1;
  const answeredCount = questionCount - countUnanswered(listQuestions(stage.parts), answers);
  return (
    <Column gap="sm">
      <StageHeader attempt={attempt} stage={stage} answeredCount={answeredCount} />
      {(isRetrying || !isOnline) && (
        <StatusBanner icon={cloudOffIcon} tone="warning" message={t('exams.stage.offline')} />
      )}
    </Column>
  );
}

/** A stage whose answers are chosen or typed. */
export function WrittenStage(props: StageProps): ReactNode {
  const { stage } = props;
  const queue = useAnswerQueue(props);
  const submission = useStageSubmission(stage, () => {
    queue.lockAnswers();
    const answers = queue.listUnsentAnswers();
    return submitExamStage({ path: { stageId: stage.id }, body: { answers } });
  });
  if (submission.error)
    return <SubmissionFailure header={<StageHeader {...props} />} submission={submission} />;

  const StageLayout = stage.hasQuestionTimer ? TimedQuestionPage : PartsPage;
  return (
    <StageLayout
      header={<WrittenStageHeader {...props} queue={queue} />}
      stage={stage}
      queue={queue}
      submission={submission}
    />
  );
}
