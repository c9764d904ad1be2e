import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import chevronUpIcon from '@iconify-icons/fluent/chevron-up-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScenarioGoalRead } from '@/api/generated';
import {
  Card,
  Icon,
  MIN_TOUCH_SIZE,
  OptionIndicator,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

export function listOpenGoals(
  goals: ScenarioGoalRead[],
  completedGoalIds: string[],
): ScenarioGoalRead[] {
  return goals.filter(({ id }) => !completedGoalIds.includes(id));
}

function GoalRow({ goal, isComplete }: { goal: ScenarioGoalRead; isComplete: boolean }): ReactNode {
  const { localizeText } = useLocalization();
  return (
    <Row accessible role="checkbox" aria-checked={isComplete} gap="sm" style={styles.goal}>
      <OptionIndicator state={isComplete ? 'correct' : 'idle'} />
      <Text
        variant="bodySmall"
        weight={isComplete ? 'regular' : 'semibold'}
        color={isComplete ? 'secondary' : 'text'}
      >
        {localizeText(goal.title)}
      </Text>
    </Row>
  );
}

interface GoalListProps {
  goals: ScenarioGoalRead[];
  completedGoalIds: string[];
  /** Shows only the next open goal. */
  isCollapsed?: boolean;
  onToggle?: () => void;
}

export function GoalList({
  goals,
  completedGoalIds,
  isCollapsed,
  onToggle,
}: GoalListProps): ReactNode {
  const { t } = useTranslation();
  const visibleGoals = isCollapsed ? listOpenGoals(goals, completedGoalIds).slice(0, 1) : goals;
  const title = (
    <>
      <Text variant="label" color="secondary" style={{ flex: 1 }}>
        {t('tutor.scenario.goals')}
      </Text>
      <Text aria-live="polite" variant="label" color="success">
        {t('tutor.scenario.progress', { completed: completedGoalIds.length, total: goals.length })}
      </Text>
    </>
  );

  return (
    <Card style={styles.card}>
      {onToggle ? (
        <Touchable aria-expanded={!isCollapsed} onPress={onToggle} style={styles.title}>
          {title}
          <Icon icon={isCollapsed ? chevronDownIcon : chevronUpIcon} size={16} color="secondary" />
        </Touchable>
      ) : (
        <Row style={styles.title}>{title}</Row>
      )}
      {visibleGoals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} isComplete={completedGoalIds.includes(goal.id)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: spacing.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TOUCH_SIZE },
  goal: { paddingBottom: 10 },
});
