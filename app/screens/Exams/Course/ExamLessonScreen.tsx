import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import type { ExamLesson, ExamPractice } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { DailyGoalRow } from '@/components/progress/DailyGoalRow';
import { SummaryStats } from '@/components/progress/StatTiles';
import { CollapsiblePassage } from '@/components/questions/CollapsiblePassage';
import { QuestionFlow } from '@/components/questions/QuestionFlow';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { StepPage } from '@/components/StepPage';
import { Button, ListGroup } from '@/design-system';
import type { QuizScore } from '@/domain/questionQueue';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';
import type { ScreenProps } from '@/navigators/types';

import { ExamFallback } from '../ExamFallback';
import { Figure } from '../figures/Figure';
import { useExamCourse } from '../useExamCourse';
import { finishExamLesson, LESSON_STEPS, saveStepIndex } from './lessonProgress';
import { TipList } from './TipList';
import { WorkedExample } from './WorkedExample';

function PracticeMaterial({
  practice: { text, audioText, figure },
}: {
  practice: ExamPractice;
}): ReactNode {
  return (
    <>
      {audioText && <ClipPlayer source={{ text: audioText, targetLang: 'en' }} />}
      {text && <CollapsiblePassage title={text} text={text} />}
      <Figure figure={figure} />
    </>
  );
}

function LessonSummary({
  title,
  score,
  xp,
}: {
  title: string;
  score: QuizScore;
  xp: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CelebrationPage
      title={t('lesson.summary.title')}
      subtitle={title}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SummaryStats
        xp={xp}
        score={{ value: t('questions.score', { ...score }), label: t('questions.scoreLabel') }}
      />
      <ListGroup>
        <DailyGoalRow />
      </ListGroup>
    </CelebrationPage>
  );
}

function LessonPlayer({
  lesson,
  initialStepIndex,
}: {
  lesson: ExamLesson;
  initialStepIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const title = useLocalization().localizeText(lesson.title);
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const stepSave = useLocalMutation((connection, index: number) =>
    saveStepIndex(connection, lesson.id, index),
  );
  const completion = useLocalMutation((connection, score: QuizScore) =>
    finishExamLesson(connection, lesson.id, score),
  );
  const step = LESSON_STEPS[stepIndex] ?? 'technique';
  const stepName = t(`exams.lessons.steps.${step}`);

  function openStep(index: number): void {
    setStepIndex(index);
    stepSave.mutate(index);
  }

  function renderHeader(stepFraction: number): ReactNode {
    const segmentCount = LESSON_STEPS.length;
    const fraction = (stepIndex + stepFraction) / segmentCount;
    return <FlowHeader title={title} subtitle={stepName} progress={{ fraction, segmentCount }} />;
  }

  if (completion.isSuccess)
    return <LessonSummary title={title} score={completion.variables} xp={completion.data} />;

  if (step === 'practice') {
    return (
      <QuestionFlow
        questions={lesson.practice.questions}
        targetLang="en"
        context={<PracticeMaterial practice={lesson.practice} />}
        renderHeader={renderHeader}
        finishLabel={t('lesson.finish')}
        isFinishing={completion.isPending}
        onFinish={completion.mutate}
      />
    );
  }

  const isTechnique = step === 'technique';
  const controls = {
    header: renderHeader(1),
    nextLabel: t('common.continue'),
    onNext: () => openStep(stepIndex + 1),
    onBack: isTechnique ? undefined : () => openStep(stepIndex - 1),
  };
  return (
    <StepPage
      key={step}
      controls={controls}
      pose={isTechnique ? 'speaking' : 'thinking'}
      title={isTechnique ? title : stepName}
    >
      {isTechnique ? (
        <TipList tips={lesson.technique} />
      ) : (
        <WorkedExample example={lesson.example} />
      )}
    </StepPage>
  );
}

export function ExamLessonScreen({ route }: ScreenProps<'ExamLesson'>): ReactNode {
  const { examType, lessonId } = route.params;
  const query = useExamCourse(examType);
  if (!query.data) return <ExamFallback query={query} />;

  const lesson = query.data.lessons.find(({ id }) => id === lessonId);
  if (!lesson) return <ExamFallback query={{ ...query, error: new ApiError('not_found') }} />;

  const progress = query.data.progressByLessonId.get(lessonId);
  return (
    <LessonPlayer
      lesson={lesson}
      initialStepIndex={progress?.status === 'inProgress' ? progress.stepIndex : 0}
    />
  );
}
