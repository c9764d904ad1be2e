import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader } from '@/components/Headers';
import { AchievementIcon } from '@/components/progress/AchievementIcon';
import { QueryFallback } from '@/components/states/QueryStates';
import { Column, ListGroup, Page, ProgressBar, Row, spacing, Text } from '@/design-system';
import { type Achievement, groupAchievements } from '@/domain/achievements';
import { useActivitySummary } from '@/hooks/useActivitySummary';

function AchievementRow({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation();
  const { code, metric, value, target, isEarned } = achievement;
  const title = t(`progress.achievements.titles.${code}`);
  return (
    <Row gap="md" style={{ paddingVertical: spacing.sm }}>
      <AchievementIcon achievement={achievement} size={56} />
      <Column flex={1}>
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" color="secondary">
          {t(`progress.achievements.goals.${metric}`, { count: target })}
        </Text>
        {!isEarned && (
          <Row gap="sm" style={{ marginTop: spacing.xxs }}>
            <ProgressBar label={title} fraction={value / target} style={{ flex: 1 }} />
            <Text variant="caption" weight="semibold" color="secondary">
              {t('progress.fraction', { value, total: target })}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

function AchievementGroup({
  title,
  achievements,
}: {
  title: string;
  achievements: Achievement[];
}): ReactNode {
  if (achievements.length === 0) return null;
  return (
    <ListGroup title={`${title} · ${achievements.length}`}>
      {achievements.map((achievement) => (
        <AchievementRow key={achievement.code} achievement={achievement} />
      ))}
    </ListGroup>
  );
}

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useActivitySummary();
  const groups = summaryQuery.data && groupAchievements(summaryQuery.data);
  return (
    <Page gap="lg" header={<TitleHeader hasBackButton title={t('progress.achievements.title')} />}>
      {groups ? (
        <>
          <AchievementGroup
            title={t('progress.achievements.earned')}
            achievements={groups.earned}
          />
          <AchievementGroup
            title={t('progress.achievements.locked')}
            achievements={groups.locked}
          />
        </>
      ) : (
        <QueryFallback query={summaryQuery} skeletonHeights={[240, 320]} />
      )}
    </Page>
  );
}
