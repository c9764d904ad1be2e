import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonRead } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { saveLessonProgress } from '@/database/lessons';
import type { QuizScore } from '@/domain/questionQueue';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

import { GrammarStep } from './steps/GrammarStep';
import { ListeningStep } from './steps/ListeningStep';
import { MistakesStep } from './steps/MistakesStep';
import { QuizStep } from './steps/QuizStep';
import { ReadingStep } from './steps/ReadingStep';
import { VocabularyStep } from './steps/VocabularyStep';

interface LessonPlayerProps {
  lesson: LessonRead;
  initialStepIndex: number;
  isFinishing: boolean;
  onFinish: (score: QuizScore) => void;
}

/** Stores each step before showing it, so that the lesson resumes at the step last seen. */
export function LessonPlayer({
  lesson,
  initialStepIndex,
  ...quizProps
}: LessonPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const stepCount = lesson.steps.length;
  // A pack update can leave a lesson with fewer steps than the stored index.
  const firstStepIndex = Math.min(initialStepIndex, stepCount - 1);
  const [stepIndex, setStepIndex] = useState(firstStepIndex);
  const { mutate: saveStepIndex } = useLocalMutation((connection, index: number) =>
    saveLessonProgress(connection, { id: lesson.id, status: 'inProgress', stepIndex: index }),
  );
  useEffect(() => saveStepIndex(firstStepIndex), [saveStepIndex, firstStepIndex]);

  function openStep(index: number): void {
    saveStepIndex(index, { onSuccess: () => setStepIndex(index) });
  }

  const step = lesson.steps[stepIndex];
  if (!step) throw new Error(`lessonId=${lesson.id} has no step at stepIndex=${stepIndex}`);

  const header = (
    <FlowHeader
      title={localizeText(lesson.title)}
      subtitle={t('lesson.position', {
        number: stepIndex + 1,
        total: stepCount,
        step: t(`lesson.steps.${step.type}`),
      })}
      progress={{ fraction: (stepIndex + 1) / stepCount, segmentCount: stepCount }}
    />
  );
  const nextStep = lesson.steps[stepIndex + 1];
  const controls = {
    header,
    nextLabel: nextStep ? t(`lesson.next.${nextStep.type}`) : t('lesson.finish'),
    onNext: () => openStep(stepIndex + 1),
    onBack: stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined,
  };
  const stepProps = { lesson, controls };

  switch (step.type) {
    case 'grammar':
      return <GrammarStep payload={step.payload} {...stepProps} />;
    case 'vocab':
      return <VocabularyStep payload={step.payload} {...stepProps} />;
    case 'reading':
      return <ReadingStep payload={step.payload} {...stepProps} />;
    case 'listening':
      return <ListeningStep payload={step.payload} {...stepProps} />;
    case 'mistakes':
      return <MistakesStep payload={step.payload} {...stepProps} />;
    case 'quiz':
      return <QuizStep payload={step.payload} {...stepProps} {...quizProps} />;
  }
}
