import { addDays } from 'date-fns/addDays';
import { round } from 'es-toolkit';

import type { CardRecord } from '@/api/generated';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export type Grade = (typeof GRADES)[number];

const QUALITIES: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const MIN_EASE = 1.3;
// Without a limit, about 15 passed reviews move dueAt past the last year that the API accepts.
const MAX_INTERVAL_DAYS = 36_500;

function getNextEase(ease: number, grade: Grade): number {
  const qualityDeficit = QUALITIES.easy - QUALITIES[grade];
  const change = 0.1 - qualityDeficit * (0.08 + qualityDeficit * 0.02);
  // Every change is a multiple of 0.02, so rounding only removes floating-point error.
  return Math.max(MIN_EASE, round(ease + change, 2));
}

function getNextIntervalDays({ reps, intervalDays, ease }: CardRecord): number {
  if (reps === 0) return 1;
  if (reps === 1) return 6;
  return Math.min(Math.round(intervalDays * ease), MAX_INTERVAL_DAYS);
}

/** Applies the SM-2 rule. The interval uses the ease from before the review. */
export function scheduleCard(card: CardRecord, grade: Grade, reviewedAt: Date): CardRecord {
  const counters =
    grade === 'again'
      ? { intervalDays: 1, reps: 0, lapses: card.lapses + 1 }
      : { intervalDays: getNextIntervalDays(card), reps: card.reps + 1 };
  return {
    ...card,
    ...counters,
    ease: getNextEase(card.ease, grade),
    dueAt: addDays(reviewedAt, counters.intervalDays).toISOString(),
  };
}
