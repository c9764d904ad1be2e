import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { TargetLanguage } from '@/api/generated';
import {
  getQuestionQueue,
  getQuizScore,
  type Outcome,
  type QuizScore,
} from '@/domain/questionQueue';
import { type Answer, checkAnswer, type Question } from '@/domain/questions';
import type { Verdict } from '@/domain/typedAnswers';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/context';

import { FeedbackPanel } from './FeedbackPanel';
import { SpokenQuestion } from './SpokenQuestion';
import { WrittenQuestion } from './WrittenQuestion';

interface QuestionFlowProps {
  questions: Question[];
  targetLang: TargetLanguage;
  /** `fraction` is the share of the questions, repeats included, that are answered. */
  renderHeader: (fraction: number) => ReactNode;
  /** Shown above each question: the text or recording that it is about. */
  context?: ReactNode;
  finishLabel?: string;
  isFinishing?: boolean;
  /** The last feedback stays on screen, so a failed save can be tried again. */
  onFinish: (score: QuizScore) => void;
}

/** A screen that asks `questions` with feedback, and then asks the missed ones once more. */
export function QuestionFlow({
  questions,
  targetLang,
  renderHeader,
  context,
  finishLabel,
  isFinishing,
  onFinish,
}: QuestionFlowProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const microphonePermission = useMicrophonePermission();
  const [isSpeechDeclined, setIsSpeechDeclined] = useState(false);
  const [tapFallbackIndex, setTapFallbackIndex] = useState<number | null>(null);
  const [previousOutcomes, setPreviousOutcomes] = useState<Outcome[]>([]);
  const [result, setResult] = useState<{ answer: Answer; verdict: Verdict } | null>(null);

  const index = previousOutcomes.length;
  const outcomes = result ? [...previousOutcomes, result.verdict] : previousOutcomes;
  const queue = getQuestionQueue(questions, outcomes);
  const question = queue[index];
  if (!question) throw new Error('QuestionFlow requires at least one question');
  const isLastQuestion = index === queue.length - 1;

  // The fallback lasts for the whole question, so a network that returns discards no selection.
  const isSpoken = question.type === 'speak' && tapFallbackIndex !== index;
  const canSpeak = isOnline && microphonePermission.status !== 'denied' && !isSpeechDeclined;
  if (isSpoken && !canSpeak && !result) setTapFallbackIndex(index);

  const submitAnswer = (answer: Answer): void => {
    const verdict = checkAnswer(question, answer);
    Keyboard.dismiss();
    haptics.playPattern(verdict === 'incorrect' ? 'failure' : 'success');
    setResult({ answer, verdict });
  };

  function completeQuestion(outcome: Outcome): void {
    const nextOutcomes = [...previousOutcomes, outcome];
    if (!isLastQuestion) {
      setPreviousOutcomes(nextOutcomes);
      setResult(null);
    } else if (!isFinishing) {
      onFinish(getQuizScore(questions, nextOutcomes));
    }
  }

  const layout = {
    header: renderHeader(outcomes.length / queue.length),
    context,
    label:
      index < questions.length
        ? t('questions.position', { number: index + 1, total: questions.length })
        : t('questions.secondAttempt'),
    feedback: result && (
      <FeedbackPanel
        {...result}
        question={question}
        targetLang={targetLang}
        continueLabel={isLastQuestion ? (finishLabel ?? t('common.continue')) : t('questions.next')}
        isLoading={isFinishing}
        onContinue={() => completeQuestion(result.verdict)}
      />
    ),
  };
  const questionProps = { targetLang, layout, onSubmit: submitAnswer };

  return isSpoken ? (
    <SpokenQuestion
      key={index}
      question={question}
      onDecline={() => setIsSpeechDeclined(true)}
      {...questionProps}
    />
  ) : (
    <WrittenQuestion
      key={index}
      question={question}
      isChecked={result !== null}
      onSkip={() => completeQuestion('skipped')}
      {...questionProps}
    />
  );
}
