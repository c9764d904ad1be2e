import undoIcon from '@iconify-icons/fluent/arrow-undo-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardRecord } from '@/api/generated';
import { Flag } from '@/components/Flag';
import { FlowHeader } from '@/components/Headers';
import { saveReview, undoReview } from '@/database/reviews';
import { IconButton, Page } from '@/design-system';
import type { Grade } from '@/domain/scheduling';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useServices } from '@/services/context';

import { CardFace } from './CardFace';
import { CardStack } from './CardStack';
import { ReviewControls } from './ReviewControls';
import { ReviewSummary } from './ReviewSummary';
import type { ReviewQueue } from './useReviewQueue';

interface ReviewState {
  grades: Grade[];
  isRevealed: boolean;
  /** The last graded card as it was before its review, until that review is undone. */
  undoableCard: CardRecord | null;
}

interface ReviewFlowProps extends ReviewQueue {
  onReviewMore: () => void;
}

export function ReviewFlow({
  session,
  cards,
  remainingCount,
  onReviewMore,
}: ReviewFlowProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [state, setState] = useState<ReviewState>({
    grades: [],
    isRevealed: false,
    undoableCard: null,
  });
  const { grades, isRevealed, undoableCard } = state;
  const review = useLocalMutation((connection, input: { card: CardRecord; grade: Grade }) =>
    saveReview(connection, session, input.card, input.grade),
  );
  const undo = useLocalMutation(undoReview);
  const isSaving = review.isPending || undo.isPending;

  function gradeCard(card: CardRecord, grade: Grade): void {
    if (isSaving) return;
    haptics.playPattern(grade === 'again' ? 'failure' : 'success');
    const nextState = { grades: [...grades, grade], isRevealed: false, undoableCard: card };
    review.mutate({ card, grade }, { onSuccess: () => setState(nextState) });
  }

  function undoGrade(): void {
    if (isSaving || !undoableCard) return;
    haptics.playPattern('tap');
    const nextState = { grades: grades.slice(0, -1), isRevealed: true, undoableCard: null };
    undo.mutate(undoableCard, { onSuccess: () => setState(nextState) });
  }

  function revealAnswer(): void {
    setState({ ...state, isRevealed: true });
  }

  const index = grades.length;
  const card = cards[index];
  if (!card)
    return (
      <ReviewSummary
        grades={grades}
        dueCount={remainingCount}
        onUndo={undoGrade}
        onReviewMore={onReviewMore}
      />
    );

  const header = (
    <FlowHeader
      title={t('flashcards.title')}
      subtitle={t('flashcards.position', { position: index + 1, total: cards.length })}
      progress={{ fraction: index / cards.length }}
      trailing={
        undoableCard ? (
          <IconButton icon={undoIcon} label={t('flashcards.undo')} onPress={undoGrade} />
        ) : (
          <Flag language={card.targetLang} />
        )
      }
    />
  );
  const gradingProps = { isRevealed, onGrade: (grade: Grade) => gradeCard(card, grade) };
  return (
    <Page header={header} footer={<ReviewControls onReveal={revealAnswer} {...gradingProps} />}>
      <CardStack key={card.id} remainingCount={cards.length - index - 1} {...gradingProps}>
        <CardFace card={card} index={index} isRevealed={isRevealed} onReveal={revealAnswer} />
      </CardStack>
    </Page>
  );
}
