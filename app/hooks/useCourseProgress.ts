import { useMemo } from 'react';

import { listFinishedLessonIds } from '@/database/lessons';
import { listRecords } from '@/database/records';
import { type CourseProgress, findNextLesson } from '@/domain/courseProgress';

import { useActiveEnrollment } from './useAccount';
import type { QueryState } from './useCachedQuery';
import { useLocalQuery } from './useDatabase';
import { useModules } from './useModules';

/** Returns the active course's modules together with the learner's progress in them. */
export function useCourseProgress(): QueryState<CourseProgress> {
  const { targetLang, level } = useActiveEnrollment();
  const modulesQuery = useModules(targetLang);
  const lessonsQuery = useLocalQuery(['courseProgress'], async (connection) => ({
    finishedIds: await listFinishedLessonIds(connection),
    progressRecords: await listRecords(connection, 'lessonProgress'),
  }));
  const modules = modulesQuery.data;
  const lessons = lessonsQuery.data;

  const data = useMemo(() => {
    if (!modules || !lessons) return undefined;
    const course = { modules, finishedLessonIds: new Set(lessons.finishedIds) };
    return { ...course, nextLesson: findNextLesson(course, lessons.progressRecords, level) };
  }, [modules, lessons, level]);

  const { error, refetch } = lessonsQuery.error ? lessonsQuery : modulesQuery;
  return { data, error, refetch };
}
