import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { DailyGoalRow } from '@/components/progress/DailyGoalRow';
import { StatTile, XpTile } from '@/components/progress/StatTiles';
import { Button, ListGroup, Row } from '@/design-system';
import { BASE_XP } from '@/domain/activities';
import type { QuizScore } from '@/domain/questionQueue';

interface QuizSummaryProps {
  score: QuizScore;
  onRestart: () => void;
}

/** Shows no streak, because a quiz does not count for it. */
export function QuizSummary({ score, onRestart }: QuizSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPerfect = score.correctCount === score.questionCount;
  const footer = (
    <Row gap="xs" align="stretch">
      <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button label={t('practice.quiz.restart')} onPress={onRestart} style={{ flex: 1 }} />
    </Row>
  );
  return (
    <CelebrationPage
      title={t('practice.quiz.finished')}
      subtitle={isPerfect ? t('practice.quiz.perfect') : t('practice.quiz.encouragement')}
      footer={footer}
    >
      <Row gap="xs" align="stretch">
        <XpTile xp={BASE_XP.quiz} />
        <StatTile value={t('questions.score', { ...score })} label={t('questions.scoreLabel')} />
      </Row>
      <ListGroup>
        <DailyGoalRow />
      </ListGroup>
    </CelebrationPage>
  );
}
