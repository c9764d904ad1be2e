import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetLanguage } from '@/api/generated';
import { ExitConfirmation } from '@/components/ExitConfirmation';
import { FlowHeader } from '@/components/Headers';
import { QuestionFlow } from '@/components/questions/QuestionFlow';
import { QueryFallback } from '@/components/states/QueryStates';
import { recordActivity } from '@/database/activities';
import { Page } from '@/design-system';
import type { QuizScore } from '@/domain/questionQueue';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useDatabase';

import { EmptyQuiz } from './EmptyQuiz';
import { QuizSummary } from './QuizSummary';
import { useQuizQuestions } from './useQuizQuestions';

interface QuizRoundProps {
  targetLang: TargetLanguage;
  onRestart: () => void;
}

function QuizRound({ targetLang, onRestart }: QuizRoundProps): ReactNode {
  const { t } = useTranslation();
  const title = t('practice.quiz.title');
  const questionsQuery = useQuizQuestions(targetLang);
  const finishMutation = useLocalMutation(async (connection, score: QuizScore) => {
    await recordActivity(connection, { type: 'quiz', targetLang });
    return score;
  });

  if (finishMutation.data) return <QuizSummary score={finishMutation.data} onRestart={onRestart} />;
  if (!questionsQuery.data?.length) {
    return (
      <Page header={<FlowHeader title={title} />}>
        {questionsQuery.data ? <EmptyQuiz /> : <QueryFallback query={questionsQuery} />}
      </Page>
    );
  }
  return (
    <>
      <QuestionFlow
        questions={questionsQuery.data}
        targetLang={targetLang}
        renderHeader={(fraction) => (
          <FlowHeader
            title={title}
            subtitle={t('practice.quiz.subtitle')}
            progress={{ fraction }}
          />
        )}
        finishLabel={t('practice.quiz.finish')}
        isFinishing={finishMutation.isPending}
        onFinish={finishMutation.mutate}
      />
      <ExitConfirmation
        isEnabled
        title={t('questions.exit.title')}
        message={t('practice.quiz.exitMessage')}
        confirmLabel={t('questions.exit.confirm')}
      />
    </>
  );
}

export function QuizScreen(): ReactNode {
  const { targetLang } = useActiveEnrollment();
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <QuizRound
      key={`${targetLang}/${roundIndex}`}
      targetLang={targetLang}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
