import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DailyGoalRing } from '@/components/progress/DailyGoalRing';
import { Card, Column, Icon, Row, spacing, Span, Text, typography } from '@/design-system';
import { type ActivitySummary, DAILY_GOAL_XP } from '@/domain/activities';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { StreakSheet } from './StreakSheet';

interface DailyStatProps {
  artwork: ReactNode;
  label: string;
  onPress?: () => void;
  children: ReactNode;
}

function DailyStat({ artwork, label, onPress, children }: DailyStatProps): ReactNode {
  const variant = useIsNarrowWindow() ? 'cardTitle' : 'section';
  return (
    <Card gap="xs" onPress={onPress} style={styles.card}>
      {artwork}
      <Column flex={1}>
        <Text variant={variant} weight="extrabold" numberOfLines={1} adjustsFontSizeToFit>
          {children}
        </Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

export function DailyStats({ summary }: { summary: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { streak, todayXp } = summary;
  const flame = (
    <View style={!streak.isActiveToday && styles.inactiveFlame}>
      <Icon icon={firePicture} size={40} />
    </View>
  );
  return (
    <Row gap="sm" align="stretch">
      <DailyStat
        artwork={flame}
        label={t('home.streak.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        {t('progress.dayCount', { count: streak.current })}
      </DailyStat>
      <DailyStat
        artwork={<DailyGoalRing todayXp={todayXp} size={48} />}
        label={t('progress.dailyGoal')}
      >
        {todayXp}
        <Span color="secondary" weight="semibold" style={typography.bodySmall}>
          {` / ${DAILY_GOAL_XP}`}
        </Span>
      </DailyStat>
      <StreakSheet summary={summary} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
  inactiveFlame: { opacity: 0.35 },
});
