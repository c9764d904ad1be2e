import { useQuery } from '@tanstack/react-query';

import { getLesson, type LessonRead } from '@/api/generated';
import { findDownloadedLesson } from '@/database/downloadedContent';
import { getResumeStepIndex } from '@/database/lessons';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useDatabase } from '@/hooks/useDatabase';

export interface LessonStart {
  lesson: LessonRead;
  initialStepIndex: number;
}

/** Loads once per visit, so that neither a sync nor a pack update changes a running lesson. */
export function useLessonStart(lessonId: string): QueryState<LessonStart> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['lessonStart', database.userId, lessonId],
    async queryFn({ signal }) {
      const { downloadedLesson, initialStepIndex } = await database.read(async (connection) => ({
        downloadedLesson: await findDownloadedLesson(connection, lessonId),
        initialStepIndex: await getResumeStepIndex(connection, lessonId),
      }));
      const lesson = downloadedLesson ?? (await getLesson({ path: { lessonId }, signal })).data;
      return { lesson, initialStepIndex };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
