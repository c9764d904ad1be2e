import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FeatureCard } from '@/components/FeatureCard';
import { Icon, INK, radii, Row, spacing, Text } from '@/design-system';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import { useOpenDestination } from '@/hooks/useOpenDestination';

export function GameCard(): ReactNode {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasPremiumAccess = useHasPremiumAccess();
  return (
    <FeatureCard
      width="full"
      fill="brand"
      label={t('practice.game.label')}
      title="Word Runner"
      artwork="running"
      onPress={() => openDestination({ name: 'GameLevels' })}
    >
      <Text variant="bodySmall" weight="medium" style={styles.description}>
        {t('practice.game.description')}
      </Text>
      <Row gap="xxs" style={styles.badge}>
        <Icon icon={hasPremiumAccess ? playIcon : lockIcon} size={14} color="inverseText" />
        <Text variant="caption" weight="bold" color="inverseText">
          {hasPremiumAccess ? t('practice.game.play') : t('common.premium')}
        </Text>
      </Row>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -spacing.xs, marginRight: spacing.xl },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.panel,
    backgroundColor: INK,
  },
});
