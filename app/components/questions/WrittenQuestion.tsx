import speakerOffIcon from '@iconify-icons/fluent/speaker-off-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetLanguage } from '@/api/generated';
import { Button } from '@/design-system';
import type { Answer, Question } from '@/domain/questions';

import { AnswerInput } from './AnswerInput';
import { type QuestionLayout, QuestionPage } from './QuestionPage';
import { QuestionPrompt } from './QuestionPrompt';

interface WrittenQuestionProps {
  question: Question;
  targetLang: TargetLanguage;
  layout: QuestionLayout;
  isChecked: boolean;
  onSubmit: (answer: Answer) => void;
  onSkip: () => void;
}

/** A question that is answered by tapping or typing, and then checked with a button. */
export function WrittenQuestion({
  question,
  targetLang,
  layout,
  isChecked,
  onSubmit,
  onSkip,
}: WrittenQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<Answer | null>(null);

  function submitAnswer(): void {
    if (answer && !isChecked) onSubmit(answer);
  }

  return (
    <QuestionPage
      layout={layout}
      instruction={t(`questions.instructions.${question.type}`)}
      footer={<Button label={t('questions.check')} disabled={!answer} onPress={submitAnswer} />}
    >
      <QuestionPrompt
        question={question}
        targetLang={targetLang}
        answer={answer}
        isChecked={isChecked}
      />
      <AnswerInput
        question={question}
        isChecked={isChecked}
        onChange={setAnswer}
        onSubmit={submitAnswer}
      />
      {question.type === 'dictation' && !isChecked && (
        <Button
          variant="text"
          size="medium"
          icon={speakerOffIcon}
          label={t('questions.cannotListen')}
          onPress={onSkip}
        />
      )}
    </QuestionPage>
  );
}
