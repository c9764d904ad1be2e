import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit';

import type { ActivityType } from '@/api/generated';

import { computeStreak, type Streak, STREAK_ACTIVITY_TYPES } from './streak';

export const DAILY_GOAL_XP = 50;

export const BASE_XP: Record<ActivityType, number> = {
  lesson: 20,
  repeatedLesson: 5,
  cardReview: 1,
  reviewSession: 0,
  drillPhrase: 2,
  tutorExchange: 2,
  quiz: 10,
  scenario: 20,
  gameLevel: 10,
  mockSection: 25,
  levelCompletion: 0,
};

/** Returns the YYYY-MM-DD date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

interface ActivityDay {
  date: string;
  xp: number;
  countsByType: Partial<Record<ActivityType, number>>;
}

export interface ActivitySummary {
  /** In ascending order. A date without activities is absent. */
  days: ActivityDay[];
  today: string;
  /** The dates that count for the streak. */
  activeDates: string[];
  streak: Streak;
  todayXp: number;
  totalXp: number;
}

export function summarizeActivities(days: ActivityDay[], today: string): ActivitySummary {
  const activeDates = days
    .filter((day) => STREAK_ACTIVITY_TYPES.some((type) => type in day.countsByType))
    .map((day) => day.date);
  return {
    days,
    today,
    activeDates,
    streak: computeStreak(activeDates, today),
    todayXp: days.find((day) => day.date === today)?.xp ?? 0,
    totalXp: sumBy(days, (day) => day.xp),
  };
}
