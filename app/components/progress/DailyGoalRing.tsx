import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import flashIcon from '@iconify-icons/fluent/flash-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ProgressRing } from '@/design-system';
import { DAILY_GOAL_XP } from '@/domain/activities';

export function DailyGoalRing({ todayXp, size }: { todayXp: number; size: number }): ReactNode {
  const { t } = useTranslation();
  const icon = todayXp >= DAILY_GOAL_XP ? checkmarkIcon : flashIcon;
  return (
    <ProgressRing label={t('progress.dailyGoal')} fraction={todayXp / DAILY_GOAL_XP} size={size}>
      <Icon icon={icon} size={Math.round(size * 0.42)} color="brand" />
    </ProgressRing>
  );
}
