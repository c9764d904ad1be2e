import alarmClockPicture from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import starPicture from '@iconify-icons/fluent-emoji-flat/glowing-star';
import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, fromUnixTime, roundToNearestMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';
import { StatTile } from '@/components/StatTiles';
import type { DeckSummary } from '@/database/cards';
import { countReviews } from '@/database/reviews';
import { Button, Row } from '@/design-system';
import { getLocalDate } from '@/domain/activities';
import { serializeTimeOfDay } from '@/domain/timeOfDay';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalQuery } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

export function NoDueCards({ deck }: { deck: DeckSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const today = getLocalDate(now);
  const { data: reviewCount = 0 } = useLocalQuery(['reviewCount', today], (connection) =>
    countReviews(connection, today),
  );

  function formatTitle(dueAt: Date): string {
    const time = serializeTimeOfDay(dueAt);
    const offsetDays = differenceInCalendarDays(dueAt, now);
    if (offsetDays === 0) return t('flashcards.noneDue.today', { time });
    if (offsetDays === 1) return t('flashcards.noneDue.tomorrow', { time });
    const date = formatDate(dueAt, { day: 'numeric', month: 'short' });
    return t('flashcards.noneDue.later', { time, date });
  }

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
  // Rounded up, so that the card is due when the displayed minute starts.
  const dueAt = roundToNearestMinutes(fromUnixTime(deck.firstDueAtSeconds), {
    roundingMethod: 'ceil',
  });
  return (
    <StateView
      pose="sleeping"
      title={formatTitle(dueAt)}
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
