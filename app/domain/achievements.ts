import { partition, sortBy, sumBy } from 'es-toolkit';

import type { ActivityType } from '@/api/generated';

import { type ActivitySummary, DAILY_GOAL_XP } from './activities';

/** An activity type stands for the number of such activities. No metric ever decreases. */
type Metric = ActivityType | 'bestStreak' | 'goalDays' | 'totalXp';

const DEFINITIONS = [
  { code: 'firstLesson', metric: 'lesson', target: 1 },
  { code: 'firstPhrase', metric: 'drillPhrase', target: 1 },
  { code: 'streak3', metric: 'bestStreak', target: 3 },
  { code: 'streak7', metric: 'bestStreak', target: 7 },
  { code: 'cards100', metric: 'cardReview', target: 100 },
  { code: 'goalDays5', metric: 'goalDays', target: 5 },
  { code: 'quizzes10', metric: 'quiz', target: 10 },
  { code: 'exchanges50', metric: 'tutorExchange', target: 50 },
  { code: 'xp1000', metric: 'totalXp', target: 1000 },
  { code: 'firstScenario', metric: 'scenario', target: 1 },
  { code: 'firstGameLevel', metric: 'gameLevel', target: 1 },
  { code: 'mockSections4', metric: 'mockSection', target: 4 },
  { code: 'firstLevel', metric: 'levelCompletion', target: 1 },
  { code: 'phrases100', metric: 'drillPhrase', target: 100 },
  { code: 'lessons25', metric: 'lesson', target: 25 },
  { code: 'streak30', metric: 'bestStreak', target: 30 },
  { code: 'cards1000', metric: 'cardReview', target: 1000 },
  { code: 'streak100', metric: 'bestStreak', target: 100 },
] as const satisfies { code: string; metric: Metric; target: number }[];

export type Achievement = (typeof DEFINITIONS)[number] & {
  /** The metric's value, at most `target`. */
  value: number;
  isEarned: boolean;
};

function computeMetric({ days, streak, totalXp }: ActivitySummary, metric: Metric): number {
  if (metric === 'bestStreak') return streak.best;
  if (metric === 'totalXp') return totalXp;
  if (metric === 'goalDays') return days.filter((day) => day.xp >= DAILY_GOAL_XP).length;
  return sumBy(days, (day) => day.countsByType[metric] ?? 0);
}

/** `earned` ends with the hardest achievement, and `locked` starts with the nearest. */
export function groupAchievements(
  summary: ActivitySummary,
): Record<'earned' | 'locked', Achievement[]> {
  const achievements = DEFINITIONS.map((definition) => {
    const value = Math.min(computeMetric(summary, definition.metric), definition.target);
    return { ...definition, value, isEarned: value === definition.target };
  });
  const [earned, locked] = partition(achievements, ({ isEarned }) => isEarned);
  return { earned, locked: sortBy(locked, [({ value, target }) => 1 - value / target]) };
}
