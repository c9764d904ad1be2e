import type { ReactNode } from 'react';

import { getErrorCode } from '@/api/errors';
import { useModules } from '@/hooks/useModules';
import type { ScreenProps } from '@/navigators/types';

import { LessonSession } from './LessonSession';
import { LessonFallback, LockedLesson } from './LessonStates';
import { type LessonStart, useLessonStart } from './useLessonStart';

function LoadedLesson(start: LessonStart): ReactNode {
  const modulesQuery = useModules(start.lesson.targetLang);
  if (!modulesQuery.data) return <LessonFallback query={modulesQuery} />;
  return <LessonSession modules={modulesQuery.data} {...start} />;
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { lessonId } = route.params;
  const startQuery = useLessonStart(lessonId);

  if (startQuery.data) return <LoadedLesson key={lessonId} {...startQuery.data} />;
  if (getErrorCode(startQuery.error) === 'premium_required')
    return <LockedLesson lessonId={lessonId} />;
  return <LessonFallback query={startQuery} />;
}
