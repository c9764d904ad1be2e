import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { Mascot } from '@/components/Mascot';
import {
  applyOpacity,
  Badge,
  Card,
  Column,
  durationsMs,
  fills,
  Row,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import type { ActivitySummary } from '@/domain/activities';
import { useLocalization } from '@/hooks/useLocalization';

import { listWeeklyXp, type WeeklyXp } from './weeklyXp';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 124;
const LABELS_HEIGHT = 40;

function WeekBar({
  start,
  xp,
  maxXp,
  isCurrent,
}: WeeklyXp & { maxXp: number; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useLocalization();
  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    const targetHeight = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * xp) / maxXp);
    height.set(withTiming(targetHeight, { duration: durationsMs.countUp }));
  }, [height, xp, maxXp]);

  const label = isCurrent
    ? t('progress.weeks.current')
    : formatDate(start, { day: 'numeric', month: 'numeric' });
  const backgroundColor = isCurrent ? colors.progress : applyOpacity(fills.brand, 0.5);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${t('progress.xp', { xp })}`}
      flex={1}
      gap="xxs"
    >
      <Text
        variant="caption"
        weight="bold"
        color={isCurrent ? 'brand' : 'secondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatNumber(xp)}
      </Text>
      <Animated.View style={{ height, backgroundColor, borderRadius: spacing.sm }} />
      <Text
        variant="caption"
        color="secondary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Column>
  );
}

export function WeeklyXpCard({ summary }: { summary: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const weeks = listWeeklyXp(summary);
  const xpValues = weeks.map((week) => week.xp);
  const [previousXp = 0, currentXp = 0] = xpValues.slice(-2);
  const maxXp = Math.max(...xpValues);
  // The current week is incomplete, so a decrease means nothing yet.
  const hasIncreased = previousXp > 0 && currentXp > previousXp;

  return (
    <Card gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Column>
          <Text role="heading" variant="label" color="secondary">
            {t('progress.weeks.title')}
          </Text>
          <Text variant="title">{t('progress.xp', { xp: currentXp })}</Text>
        </Column>
        {hasIncreased && (
          <Badge
            tone="success"
            label={t('progress.weeks.increase', {
              percentage: formatNumber(currentXp / previousXp - 1, { style: 'percent' }),
            })}
          />
        )}
      </Row>
      {maxXp > 0 ? (
        <Row align="flex-end" style={styles.chart}>
          {weeks.map((week, index) => (
            <WeekBar key={index} {...week} maxXp={maxXp} isCurrent={index === weeks.length - 1} />
          ))}
        </Row>
      ) : (
        <Row gap="sm">
          <Mascot pose="sleeping" size={88} />
          <Text color="secondary">{t('progress.weeks.empty')}</Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT },
});
