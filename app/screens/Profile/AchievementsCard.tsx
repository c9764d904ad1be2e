import chevronRightIcon from '@iconify-icons/fluent/chevron-right-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementIcon } from '@/components/progress/AchievementIcon';
import { Card, Column, Icon, Row, Text } from '@/design-system';
import { groupAchievements } from '@/domain/achievements';
import type { ActivitySummary } from '@/domain/activities';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** Shows the hardest earned achievements, followed by the nearest locked ones. */
export function AchievementsCard({ summary }: { summary: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previewCount = useIsNarrowWindow() ? 3 : 4;
  const { earned, locked } = groupAchievements(summary);
  const lockedPreviewCount = Math.max(1, previewCount - earned.length);
  const preview = [...earned, ...locked.slice(0, lockedPreviewCount)].slice(-previewCount);

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Achievements')}>
      <Row gap="xxs">
        <Text variant="cardTitle" style={{ flex: 1 }}>
          {t('progress.achievements.title')}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {t('progress.fraction', { value: earned.length, total: earned.length + locked.length })}
        </Text>
        <Icon icon={chevronRightIcon} size={18} color="secondary" />
      </Row>
      <Row align="flex-start">
        {preview.map((achievement) => (
          <Column key={achievement.code} flex={1} gap="xs" align="center">
            <AchievementIcon achievement={achievement} size={64} />
            <Text
              variant="caption"
              color={achievement.isEarned ? 'text' : 'secondary'}
              align="center"
              numberOfLines={2}
              adjustsFontSizeToFit
            >
              {t(`progress.achievements.titles.${achievement.code}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
