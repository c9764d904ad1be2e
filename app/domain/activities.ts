import { format } from 'date-fns';

import type { ActivityType } from '@/api/generated';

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
