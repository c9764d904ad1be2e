import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptRead, ExamSection } from '@/api/generated';
import { ExitConfirmation } from '@/components/ExitConfirmation';
import { QueryFallback } from '@/components/states/QueryStates';
import { recordActivity } from '@/database/activities';
import { Page } from '@/design-system';
import { findRecordingQuestion } from '@/domain/examQuestions';
import { getRunningStage } from '@/domain/examTiming';
import { useDatabase, useLocalMutation } from '@/hooks/useDatabase';
import type { ScreenProps } from '@/navigators/types';
import { useServices } from '@/services/context';

import { ExamFallback } from '../ExamFallback';
import { useAttemptQuery } from './attemptQuery';
import { DirectionsPage } from './DirectionsPage';
import { loadDraft } from './drafts';
import { LateAnswersSheet } from './LateAnswersSheet';
import { SpeakingStage } from './SpeakingStage';
import { StageHeader } from './StageHeader';
import type { StageProps } from './stageProps';
import { WrittenStage } from './WrittenStage';
import { ResultPage } from '../Result/ResultPage';
import { ScoringPage } from '../Result/ScoringPage';

function useSectionActivities(
  attemptId: string,
  finishedSections: ExamSection[] | undefined,
): void {
  const { mutate } = useLocalMutation(async (connection, sections: ExamSection[]) => {
    for (const section of sections) {
      const id = `mockSection:${attemptId}:${section}`;
      await recordActivity(connection, {
        id,
        type: 'mockSection',
        targetLang: 'en',
        subjectId: section,
      });
    }
  });
  useEffect(() => {
    if (finishedSections?.length) mutate(finishedSections);
  }, [finishedSections, mutate]);
}

function StagePage({ attempt, stage }: Omit<StageProps, 'draft'>): ReactNode {
  const database = useDatabase();
  const draftQuery = useQuery({
    queryKey: ['examDraft', stage.id],
    queryFn: () => loadDraft(database, attempt.id, stage.id),
    staleTime: 'static',
    gcTime: 0,
  });
  if (!draftQuery.data) {
    return (
      <Page header={<StageHeader attempt={attempt} stage={stage} />}>
        <QueryFallback query={draftQuery} skeletonHeights={[]} />
      </Page>
    );
  }

  const props = { attempt, stage, draft: draftQuery.data };
  const question = findRecordingQuestion(stage.parts);
  return question ? <SpeakingStage {...props} question={question} /> : <WrittenStage {...props} />;
}

interface AttemptPageProps {
  attempt: ExamAttemptRead;
  query: UseQueryResult<ExamAttemptRead>;
}

function AttemptPage({ attempt, query }: AttemptPageProps): ReactNode {
  const { t } = useTranslation();
  if (attempt.result) return <ResultPage attempt={attempt} result={attempt.result} />;
  if (!attempt.stage)
    return query.error ? <ExamFallback query={query} /> : <ScoringPage attempt={attempt} />;

  const stage = getRunningStage(attempt.stage, attempt.serverTime, query.dataUpdatedAt);
  if (!stage)
    return <DirectionsPage key={attempt.stage.id} attempt={attempt} stage={attempt.stage} />;
  return (
    <>
      <StagePage key={stage.id} attempt={attempt} stage={stage} />
      <ExitConfirmation
        isEnabled
        title={t('exams.exit.title')}
        message={t('exams.exit.message')}
        confirmLabel={t('questions.exit.confirm')}
      />
    </>
  );
}

export function ExamAttemptScreen({ route }: ScreenProps<'ExamAttempt'>): ReactNode {
  const { attemptId } = route.params;
  const { keepAwake } = useServices();
  const query = useAttemptQuery(attemptId);
  const attempt = query.data;
  const isInProgress = attempt?.state === 'inProgress';
  useSectionActivities(attemptId, attempt?.finishedSections);

  useEffect(() => {
    if (isInProgress) return keepAwake.acquireLock('mockTest');
  }, [isInProgress, keepAwake]);

  if (!attempt) return <ExamFallback query={query} />;
  return (
    <>
      <AttemptPage attempt={attempt} query={query} />
      <LateAnswersSheet attempt={attempt} />
    </>
  );
}
