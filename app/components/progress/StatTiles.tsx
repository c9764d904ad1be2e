import bullseyePicture from '@iconify-icons/fluent-emoji-flat/bullseye';
import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import voltagePicture from '@iconify-icons/fluent-emoji-flat/high-voltage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CountUp, Icon, type IconData, Row, spacing, Text } from '@/design-system';
import { useActivitySummary } from '@/hooks/useActivitySummary';

interface StatTileProps {
  picture?: IconData;
  /** A number counts up. */
  value: number | string;
  prefix?: string;
  label: string;
}

/** One figure. Tiles in a Row share its width equally. */
export function StatTile({
  picture = bullseyePicture,
  value,
  prefix = '',
  label,
}: StatTileProps): ReactNode {
  const valueProps = { variant: 'section', weight: 'extrabold', align: 'center' } as const;
  return (
    <Card accessible gap="xxs" style={styles.tile}>
      <Icon icon={picture} size={30} />
      {typeof value === 'number' ? (
        <CountUp value={value} formatValue={(count) => `${prefix}${count}`} {...valueProps} />
      ) : (
        <Text {...valueProps}>{`${prefix}${value}`}</Text>
      )}
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function XpTile({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  return <StatTile picture={voltagePicture} value={xp} prefix="+" label={t('progress.xpEarned')} />;
}

/** The figures of a summary screen: XP earned, the activity's own score, and the streak. */
export function SummaryStats({ xp, score }: { xp: number; score?: StatTileProps }): ReactNode {
  const { t } = useTranslation();
  const dayCount = useActivitySummary().data?.streak.current ?? 0;
  return (
    <Row gap="xs" align="stretch">
      <XpTile xp={xp} />
      {score && <StatTile {...score} />}
      <StatTile
        picture={firePicture}
        value={dayCount}
        label={t('progress.dayStreak', { count: dayCount })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xxs },
});
