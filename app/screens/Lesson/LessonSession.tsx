import { type ReactNode, useState } from 'react';

import type { Level, ModuleRead } from '@/api/generated';
import { finishLesson, type LessonResult } from '@/database/lessons';
import type { QuizScore } from '@/domain/questionQueue';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';

import { LessonPlayer } from './LessonPlayer';
import { LockedLesson } from './LessonStates';
import { LessonSummary } from './LessonSummary';
import { promoteEnrollment } from './promotion';
import { PromotionPage } from './PromotionPage';
import type { LessonStart } from './useLessonStart';

/** One attempt at a loaded lesson: the steps, a promotion if one is earned, and the summary. */
export function LessonSession({
  lesson,
  initialStepIndex,
  modules,
}: LessonStart & { modules: ModuleRead[] }): ReactNode {
  const isModuleOpen = useIsModuleOpen();
  const [result, setResult] = useState<LessonResult | null>(null);
  const [promotedLevel, setPromotedLevel] = useState<Level | null>(null);
  const finishMutation = useLocalMutation((connection, score: QuizScore) =>
    finishLesson(connection, { lesson, modules, score }),
  );

  function showResult(lessonResult: LessonResult): void {
    if (lessonResult.isLevelFinished) setPromotedLevel(promoteEnrollment(lesson));
    setResult(lessonResult);
  }

  if (promotedLevel) {
    return (
      <PromotionPage
        finishedLevel={lesson.level}
        newLevel={promotedLevel}
        onContinue={() => setPromotedLevel(null)}
      />
    );
  }
  if (result) return <LessonSummary lesson={lesson} modules={modules} result={result} />;

  // The server never sees a downloaded lesson being opened, so access is also decided here.
  const module = modules.find(({ id }) => id === lesson.moduleId);
  if (module && !isModuleOpen(module)) return <LockedLesson lessonId={lesson.id} />;

  return (
    <LessonPlayer
      lesson={lesson}
      initialStepIndex={initialStepIndex}
      isFinishing={finishMutation.isPending}
      onFinish={(score) => finishMutation.mutate(score, { onSuccess: showResult })}
    />
  );
}
