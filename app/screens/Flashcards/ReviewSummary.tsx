import undoIcon from '@iconify-icons/fluent/arrow-undo-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { SummaryStats } from '@/components/progress/StatTiles';
import { Button } from '@/design-system';
import { BASE_XP } from '@/domain/activities';
import type { Grade } from '@/domain/scheduling';

interface ReviewSummaryProps {
  grades: Grade[];
  dueCount: number;
  onUndo: () => void;
  onReviewMore: () => void;
}

export function ReviewSummary({
  grades,
  dueCount,
  onUndo,
  onReviewMore,
}: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rememberedCount = grades.filter((grade) => grade !== 'again').length;

  const footer = (
    <>
      {dueCount > 0 && <Button label={t('flashcards.summary.reviewMore')} onPress={onReviewMore} />}
      <Button
        label={t('common.done')}
        variant={dueCount > 0 ? 'secondary' : 'brand'}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <CelebrationPage
      title={t('flashcards.summary.title')}
      subtitle={
        dueCount > 0 ? t('flashcards.dueCount', { count: dueCount }) : t('flashcards.caughtUp')
      }
      footer={footer}
    >
      <SummaryStats
        xp={grades.length * BASE_XP.cardReview}
        score={{
          value: t('progress.fraction', { value: rememberedCount, total: grades.length }),
          label: t('flashcards.summary.remembered'),
        }}
      />
      <Button
        variant="text"
        size="medium"
        icon={undoIcon}
        label={t('flashcards.undo')}
        onPress={onUndo}
      />
    </CelebrationPage>
  );
}
