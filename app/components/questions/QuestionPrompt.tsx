import lightbulbIcon from '@iconify-icons/fluent/lightbulb-24-filled';
import type { ReactNode } from 'react';

import type { GapQuestion, TargetLanguage } from '@/api/generated';
import { Badge, Card, Column, type TextProps } from '@/design-system';
import type { Answer, Question } from '@/domain/questions';
import { checkTypedAnswer } from '@/domain/typedAnswers';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';

import { GapSentence } from './GapSentence';
import { EmphasizedText } from '../EmphasizedText';
import { ClipPlayer } from '../speech/ClipPlayer';

/** A longer prompt or a short window gets smaller type, so that the options stay in view. */
function usePromptVariant(text: string): TextProps['variant'] {
  const isShortWindow = useIsShortWindow();
  if (text.length <= 40) return isShortWindow ? 'section' : 'title';
  return text.length <= 80 && !isShortWindow ? 'section' : 'cardTitle';
}

function PromptText({ children }: { children: string }): ReactNode {
  const variant = usePromptVariant(children);
  return (
    <EmphasizedText role="heading" variant={variant} emphasis={{ color: 'brand' }}>
      {children}
    </EmphasizedText>
  );
}

interface PromptProps<QuestionType> {
  question: QuestionType;
  targetLang: TargetLanguage;
  answer: Answer | null;
  isChecked: boolean;
}

function getEnteredText(answer: Answer | null): string {
  if (answer?.kind === 'option') return answer.option;
  return answer?.kind === 'text' ? answer.text.trim() : '';
}

function GapPrompt({ question, answer, isChecked }: PromptProps<GapQuestion>): ReactNode {
  const translation = useLocalization().findTranslation(question.translation);
  const variant = usePromptVariant(question.text);
  const enteredText = getEnteredText(answer);
  const enteredAlternative = question.alternatives.find(
    (alternative) => checkTypedAnswer(enteredText, [alternative]) === 'correct',
  );
  return (
    <Column gap="xs" align="flex-start">
      {/* The hint comes first, so that the sentence stays in view above the keyboard. */}
      {question.hint !== null && <Badge icon={lightbulbIcon} fill="lemon" label={question.hint} />}
      <GapSentence
        text={question.text}
        variant={variant}
        value={isChecked ? (enteredAlternative ?? question.answer) : enteredText}
        valueColor={isChecked ? 'success' : 'brand'}
      />
      {translation !== undefined && (
        <EmphasizedText color="secondary">{translation}</EmphasizedText>
      )}
    </Column>
  );
}

/** What the learner reads or hears above the input. A `speak` question is its tap alternative. */
export function QuestionPrompt({ question, ...props }: PromptProps<Question>): ReactNode {
  const { findTranslation } = useLocalization();

  switch (question.type) {
    case 'choice':
      return <PromptText>{question.prompt}</PromptText>;
    case 'gap':
      return <GapPrompt question={question} {...props} />;
    case 'dictation':
      return (
        <Card>
          <ClipPlayer
            hasSpeedToggle
            autoPlay
            source={{ text: question.answer, targetLang: props.targetLang }}
          />
        </Card>
      );
    case 'order':
    case 'speak': {
      const translation = findTranslation(question.translation);
      return translation !== undefined && <PromptText>{translation}</PromptText>;
    }
    case 'match':
      return null;
  }
}
