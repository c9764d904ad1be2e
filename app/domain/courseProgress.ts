import { maxBy } from 'es-toolkit';

import type { LessonProgressRecord, LessonSummary, Level, ModuleRead } from '@/api/generated';

interface CourseLesson {
  module: ModuleRead;
  lesson: LessonSummary;
}

export interface NextLesson extends CourseLesson {
  /** The step at which the lesson resumes. */
  stepIndex: number;
}

export interface CourseProgress {
  modules: ModuleRead[];
  finishedLessonIds: Set<string>;
  /** Null when every lesson from the enrollment's level up is finished. */
  nextLesson: NextLesson | null;
}

interface Completion {
  finishedCount: number;
  lessonCount: number;
  fraction: number;
}

function getCompletion(modules: ModuleRead[], finishedLessonIds: Set<string>): Completion {
  const lessons = modules.flatMap((module) => module.lessons);
  const finishedCount = lessons.filter((lesson) => finishedLessonIds.has(lesson.id)).length;
  const lessonCount = lessons.length;
  return {
    finishedCount,
    lessonCount,
    fraction: lessonCount > 0 ? finishedCount / lessonCount : 0,
  };
}

export function getModuleCompletion(progress: CourseProgress, module: ModuleRead): Completion {
  return getCompletion([module], progress.finishedLessonIds);
}

export function getLevelCompletion(
  { modules, finishedLessonIds }: Omit<CourseProgress, 'nextLesson'>,
  level: Level,
): Completion {
  return getCompletion(
    modules.filter((module) => module.level === level),
    finishedLessonIds,
  );
}

function listCourseLessons(modules: ModuleRead[]): CourseLesson[] {
  return modules.flatMap((module) => module.lessons.map((lesson) => ({ module, lesson })));
}

/** Returns the lesson after `lessonId` in course order. */
export function findFollowingLesson(modules: ModuleRead[], lessonId: string): CourseLesson | null {
  const entries = listCourseLessons(modules);
  const index = entries.findIndex(({ lesson }) => lesson.id === lessonId);
  return index === -1 ? null : (entries[index + 1] ?? null);
}

/** Returns the last opened lesson if it is unfinished, or else the first unfinished from `level` up. */
export function findNextLesson(
  { modules, finishedLessonIds }: Omit<CourseProgress, 'nextLesson'>,
  progressRecords: LessonProgressRecord[],
  level: Level,
): NextLesson | null {
  const entries = listCourseLessons(modules);
  const courseLessonIds = new Set(entries.map(({ lesson }) => lesson.id));
  const latestRecord = maxBy(
    progressRecords.filter((record) => courseLessonIds.has(record.id)),
    (record) => Date.parse(record.updatedAt),
  );
  const unfinishedEntries = entries.filter(({ lesson }) => !finishedLessonIds.has(lesson.id));

  const startedEntry = unfinishedEntries.find(({ lesson }) => lesson.id === latestRecord?.id);
  const entry = startedEntry ?? unfinishedEntries.find(({ module }) => module.level >= level);
  if (!entry) return null;
  const record = progressRecords.find(({ id }) => id === entry.lesson.id);
  return { ...entry, stepIndex: record?.stepIndex ?? 0 };
}
