import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComprehensionQuestion } from '@/api/generated';
import { QuestionFlow } from '@/components/questions/QuestionFlow';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLocalization } from '@/hooks/useLocalization';

import type { StepProps } from './stepProps';

interface ComprehensionQuestionsProps extends StepProps<ComprehensionQuestion[]> {
  context: ReactNode;
}

export function ComprehensionQuestions({
  lesson,
  payload,
  controls,
  context,
}: ComprehensionQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  useHardwareBack(controls.onBack);
  return (
    <QuestionFlow
      questions={payload.map(({ evidence, ...question }) => ({
        ...question,
        type: 'choice',
        reason: { [uiLanguage]: t('lesson.evidence', { evidence }) },
      }))}
      targetLang={lesson.targetLang}
      renderHeader={() => controls.header}
      context={context}
      finishLabel={controls.nextLabel}
      onFinish={controls.onNext}
    />
  );
}
