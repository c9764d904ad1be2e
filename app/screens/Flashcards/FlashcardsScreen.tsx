import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useDeckSummary } from '@/hooks/useDeckSummary';

import { NoDueCards } from './NoDueCards';
import { ReviewFlow } from './ReviewFlow';
import { useReviewQueue } from './useReviewQueue';

export function FlashcardsScreen(): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useActiveEnrollment();
  const deckQuery = useDeckSummary();
  const deck = deckQuery.data;
  const queueQuery = useReviewQueue({ isEnabled: Boolean(deck?.dueCount) });
  const queue = queueQuery.data;

  if (queue && queue.cards.length > 0) {
    return (
      <ReviewFlow key={queue.session.id} {...queue} onReviewMore={() => queueQuery.refetch()} />
    );
  }
  const language = t(`common.languages.${targetLang}`);
  const subtitle = deck?.cardCount
    ? `${language} · ${t('flashcards.cardCount', { count: deck.cardCount })}`
    : language;
  return (
    <Page header={<FlowHeader exitKind="back" title={t('flashcards.title')} subtitle={subtitle} />}>
      {deck?.dueCount === 0 ? (
        <NoDueCards deck={deck} />
      ) : (
        <QueryFallback query={deck ? queueQuery : deckQuery} skeletonHeights={[420, 56]} />
      )}
    </Page>
  );
}
