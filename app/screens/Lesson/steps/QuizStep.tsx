import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExitConfirmation } from '@/components/ExitConfirmation';
import { QuestionFlow } from '@/components/questions/QuestionFlow';
import type { QuizScore } from '@/domain/questionQueue';
import type { Question } from '@/domain/questions';

import type { StepProps } from './stepProps';

interface QuizStepProps extends StepProps<Question[]> {
  isFinishing: boolean;
  onFinish: (score: QuizScore) => void;
}

export function QuizStep({ lesson, payload, controls, ...flowProps }: QuizStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <QuestionFlow
        questions={payload}
        targetLang={lesson.targetLang}
        renderHeader={() => controls.header}
        finishLabel={controls.nextLabel}
        {...flowProps}
      />
      <ExitConfirmation
        isEnabled
        title={t('questions.exit.title')}
        message={t('lesson.exitMessage')}
        confirmLabel={t('questions.exit.confirm')}
      />
    </>
  );
}
