import type { LessonRead, Level } from '@/api/generated';
import { getNextLevel } from '@/domain/lessons';
import { storeEnrollment, useAccountStore } from '@/stores/account';

/**
 * Raises the enrollment past a finished `level` and returns its new level, if it changed.
 * The server does the same when the lesson's activity is synced.
 */
export function promoteEnrollment({
  targetLang,
  level,
}: Pick<LessonRead, 'targetLang' | 'level'>): Level | null {
  const { enrollments } = useAccountStore.getState();
  const enrollment = enrollments.find((candidate) => candidate.targetLang === targetLang);
  const nextLevel = getNextLevel(level);
  if (enrollment?.level !== level || !nextLevel) return null;

  storeEnrollment({ ...enrollment, level: nextLevel });
  return nextLevel;
}
