import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StateView } from '@/components/states/StateView';
import { Button, Page, Text } from '@/design-system';
import { countUnanswered, listQuestions } from '@/domain/examQuestions';
import { canFinishQuestion, getStagePhase } from '@/domain/examTiming';

import type { WrittenPageProps } from './stageProps';
import { useElapsedSeconds } from './useElapsedSeconds';
import { useScheduledAudio } from './useScheduledAudio';
import { QuestionField } from '../questions/QuestionField';

/** One listening question, which appears when its recording ends. There is no way back to it. */
export function TimedQuestionPage({
  header,
  stage,
  queue,
  submission,
}: WrittenPageProps): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = useElapsedSeconds(stage);
  useScheduledAudio(stage, elapsedSeconds);
  const questions = listQuestions(stage.parts);
  const isAnswered = useStore(
    queue.store,
    ({ answers }) => countUnanswered(questions, answers) === 0,
  );
  const [part] = stage.parts;

  if (getStagePhase(stage, elapsedSeconds).name === 'audio') {
    return (
      <Page header={header}>
        <StateView
          pose="listening"
          title={t('exams.phases.audio')}
          message={part?.groups[0]?.instructions ?? ''}
        />
      </Page>
    );
  }

  const footer = (
    <Button
      variant={isAnswered ? 'brand' : 'secondary'}
      label={isAnswered ? t('common.next') : t('exams.stage.skip')}
      trailingIcon={arrowRightIcon}
      disabled={!canFinishQuestion(stage, elapsedSeconds)}
      isLoading={submission.hasStarted}
      onPress={submission.submitStage}
    />
  );
  return (
    <Page header={header} footer={footer}>
      <Text variant="label" color="brand">
        {part?.title}
      </Text>
      {questions.map((question) => (
        <QuestionField key={question.number} question={question} queue={queue} />
      ))}
    </Page>
  );
}
