import type { LessonProgressRecord } from '@/api/generated';
import { buildModule } from '@testing/downloads';

import { findNextLesson, getLevelCompletion } from '../courseProgress';

function buildCourse(...finishedLessonIds: string[]) {
  const modules = [buildModule(), buildModule({ order: 2 }), buildModule({ level: 'A2' })];
  return { modules, finishedLessonIds: new Set(finishedLessonIds) };
}

function buildProgress(id: string, updatedAt = '2026-01-01T00:00:00Z'): LessonProgressRecord {
  return { kind: 'lessonProgress', id, status: 'inProgress', stepIndex: 3, score: 0, updatedAt };
}

it("starts at module 1 of the enrollment's level", () => {
  expect(findNextLesson(buildCourse(), [], 'A2')?.lesson.id).toBe('a2-1-1');
});

it('resumes the last opened lesson at its step', () => {
  expect(findNextLesson(buildCourse(), [buildProgress('a1-2-2')], 'A2')).toMatchObject({
    lesson: { id: 'a1-2-2' },
    stepIndex: 3,
  });
});

it('returns to course order once a later lesson is finished', () => {
  const records = [buildProgress('a1-2-2'), buildProgress('a2-1-1', '2026-01-02T00:00:00Z')];

  expect(findNextLesson(buildCourse('a2-1-1'), records, 'A2')?.lesson.id).toBe('a2-1-2');
});

it('ignores progress in another course', () => {
  const records = [buildProgress('a1-2-2'), buildProgress('german', '2026-01-02T00:00:00Z')];

  expect(findNextLesson(buildCourse(), records, 'A1')?.lesson.id).toBe('a1-2-2');
});

it('has no next lesson at the end of the course', () => {
  expect(findNextLesson(buildCourse('a2-1-1', 'a2-1-2', 'a2-1-3'), [], 'A2')).toBeNull();
});

it("counts a level's finished lessons across its modules", () => {
  const course = buildCourse('a1-1-1', 'a1-1-2', 'a1-2-1', 'a2-1-1');

  expect(getLevelCompletion(course, 'A1')).toEqual({
    finishedCount: 3,
    lessonCount: 6,
    fraction: 0.5,
  });
});
