import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StarGoal } from '@/api/generated';
import { Card, Entrance, spacing, Text } from '@/design-system';
import { formatDuration } from '@/domain/audio';

import { Star } from '../Stars';

// Each star waits this many steps of the entrance stagger, so that they appear one by one.
const STAGGER_STEP_COUNT = 6;

/** The stars of a run, each above the goal that earns it. */
export function StarGoals({ goals }: { goals: StarGoal[] }): ReactNode {
  const { t } = useTranslation();
  const starCount = goals.filter(({ isMet }) => isMet).length;

  function describeGoal({ kind, value, target }: StarGoal): string {
    if (kind === 'time') return t('game.goals.time', { time: formatDuration(target / 1000) });
    return kind === 'walls'
      ? t('game.goals.walls', { target })
      : t('game.goals.guardian', { value, target });
  }

  const starsLabel = t('game.stars', { number: starCount, total: goals.length });
  return (
    <Card
      accessible
      role="img"
      aria-label={[starsLabel, ...goals.map(describeGoal)].join(', ')}
      style={styles.card}
    >
      {goals.map((goal, index) => (
        <Entrance key={goal.kind} index={index * STAGGER_STEP_COUNT} style={styles.goal}>
          <Star isEarned={goal.isMet} size={52} />
          <Text variant="caption" color={goal.isMet ? 'text' : 'secondary'} align="center">
            {describeGoal(goal)}
          </Text>
        </Entrance>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  goal: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xxs },
});
