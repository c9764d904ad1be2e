import { millisecondsInDay } from 'date-fns/constants';

import type { ActivityType } from '@/api/generated';

export const STREAK_ACTIVITY_TYPES: ActivityType[] = [
  'lesson',
  'repeatedLesson',
  'reviewSession',
  'tutorExchange',
  'gameLevel',
];

export interface Streak {
  current: number;
  best: number;
  isActiveToday: boolean;
}

/** `activeDates` are distinct YYYY-MM-DD dates in ascending order. */
export function computeStreak(activeDates: string[], today: string): Streak {
  // A date without a time is parsed as UTC, where every day has the same length.
  const todayMs = Date.parse(today);
  const streak = { current: 0, best: 0, isActiveToday: activeDates.includes(today) };
  let runLength = 0;
  let previousOffsetDays = -Infinity;

  for (const date of activeDates) {
    const offsetDays = (Date.parse(date) - todayMs) / millisecondsInDay;
    runLength = offsetDays === previousOffsetDays + 1 ? runLength + 1 : 1;
    previousOffsetDays = offsetDays;
    streak.best = Math.max(streak.best, runLength);
    // After a move to an earlier time zone, the last active date can be tomorrow.
    if (Math.abs(offsetDays) <= 1) streak.current = runLength;
  }
  return streak;
}
