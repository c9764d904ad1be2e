import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import alarmClockPicture from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import starPicture from '@iconify-icons/fluent-emoji-flat/glowing-star';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/progress/StatTiles';
import { StateView } from '@/components/states/StateView';
import type { DeckSummary } from '@/database/cards';
import { countReviews } from '@/database/reviews';
import { Button, Row } from '@/design-system';
import { getLocalDate } from '@/domain/activities';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalQuery } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

import { describeDueTime } from './dueTime';

export function NoDueCards({ deck }: { deck: DeckSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const today = getLocalDate(now);
  const { data: reviewCount = 0 } = useLocalQuery(['reviewCount', today], (connection) =>
    countReviews(connection, today),
  );

  const learnButton = (
    <Button
      label={t('flashcards.learnWords')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
    />
  );
  if (deck.firstDueAtSeconds === null) {
    return (
      <StateView
        pose="neutral"
        badge={{ icon: layerIcon, fill: 'violet' }}
        title={t('flashcards.noCards.title')}
        message={t('flashcards.noCards.message')}
        actions={learnButton}
      />
    );
  }
  const { dueAt, day, time } = describeDueTime(deck.firstDueAtSeconds, now);
  const date = formatDate(dueAt, { day: 'numeric', month: 'short' });
  return (
    <StateView
      pose="sleeping"
      title={t(`flashcards.noneDue.${day}`, { time, date })}
      message={t('flashcards.noneDue.message')}
      actions={learnButton}
    >
      <Row gap="sm" align="stretch">
        <StatTile picture={starPicture} value={reviewCount} label={t('flashcards.reviewedToday')} />
        <StatTile
          picture={alarmClockPicture}
          value={deck.dueWithinDayCount}
          label={t('flashcards.dueWithinDay')}
        />
      </Row>
    </StateView>
  );
}
