import { useQuery } from '@tanstack/react-query';

import type { ExamCourse, ExamType, LessonProgressRecord } from '@/api/generated';
import { getExamCourseOptions } from '@/api/generated/@tanstack/react-query.gen';
import { listRecords } from '@/database/records';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useLocalQuery } from '@/hooks/useDatabase';

interface CourseWithProgress extends ExamCourse {
  progressByLessonId: Map<string, LessonProgressRecord>;
}

export function useExamCourse(examType: ExamType): QueryState<CourseWithProgress> {
  const course = useQuery({ ...getExamCourseOptions({ path: { examType } }), staleTime: Infinity });
  const progress = useLocalQuery(['examLessonProgress'], async (connection) => {
    const records = await listRecords(connection, 'lessonProgress');
    return new Map(records.map((record) => [record.id, record]));
  });
  return {
    data: course.data && progress.data && { ...course.data, progressByLessonId: progress.data },
    error: course.error ?? progress.error,
    refetch: () => Promise.all([course.refetch(), progress.refetch()]),
  };
}
