import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import subtractIcon from '@iconify-icons/fluent/subtract-24-filled';
import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import trophyPicture from '@iconify-icons/fluent-emoji-flat/trophy';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/progress/StatTiles';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Card, Column, IconTile, Row, Text } from '@/design-system';
import { type ActivitySummary, getLocalDate } from '@/domain/activities';
import { useLocalization } from '@/hooks/useLocalization';

function StreakDay({ day, isActive }: { day: Date; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const status = isActive ? t('home.streak.active') : t('home.streak.inactive');
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatDate(day, { weekday: 'long' })}: ${status}`}
      flex={1}
      gap="xxs"
      align="center"
    >
      <IconTile
        icon={isActive ? checkmarkIcon : subtractIcon}
        fill={isActive ? 'warning' : undefined}
        size={34}
      />
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {formatDate(day, { weekday: 'short' })}
      </Text>
    </Column>
  );
}

export function StreakSheet({
  summary: { streak, activeDates, today },
  ...sheetProps
}: SheetControlProps & { summary: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const end = parseISO(today);
  return (
    <Sheet title={t('home.streak.title')} {...sheetProps}>
      <Row gap="sm" align="stretch">
        <StatTile
          picture={firePicture}
          value={streak.current}
          label={t('progress.dayStreak', { count: streak.current })}
        />
        <StatTile picture={trophyPicture} value={streak.best} label={t('home.streak.best')} />
      </Row>
      <Card>
        <Row>
          {eachDayOfInterval({ start: subDays(end, 6), end }).map((day) => (
            <StreakDay
              key={day.getTime()}
              day={day}
              isActive={activeDates.includes(getLocalDate(day))}
            />
          ))}
        </Row>
      </Card>
      <Text color="secondary" align="center">
        {t('home.streak.rule')}
      </Text>
    </Sheet>
  );
}
