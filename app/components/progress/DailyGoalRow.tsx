import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system';
import { DAILY_GOAL_XP } from '@/domain/activities';
import { useActivitySummary } from '@/hooks/useActivitySummary';

import { DailyGoalRing } from './DailyGoalRing';

export function DailyGoalRow(): ReactNode {
  const { t } = useTranslation();
  const todayXp = useActivitySummary().data?.todayXp ?? 0;
  return (
    <ListRow
      leading={<DailyGoalRing todayXp={todayXp} size={40} />}
      title={todayXp >= DAILY_GOAL_XP ? t('lesson.summary.goalReached') : t('lesson.summary.goal')}
      subtitle={t('lesson.summary.goalProgress', { todayXp, goalXp: DAILY_GOAL_XP })}
    />
  );
}
