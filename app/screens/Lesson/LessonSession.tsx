import { type ReactNode, useState } from 'react';

import type { Level, ModuleRead } from '@/api/generated';
import { finishLesson, type LessonResult } from '@/database/lessons';
import { isModuleFree } from '@/domain/access';
import type { QuizScore } from '@/domain/questionQueue';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useAccountStore } from '@/stores/account';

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
  const hasPremiumAccess = useHasPremiumAccess();
  const enrollmentLevel = useAccountStore(
    ({ enrollments }) =>
      enrollments.find(({ targetLang }) => targetLang === lesson.targetLang)?.level ?? 'A1',
  );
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
  if (result) {
    return (
      <LessonSummary
        lesson={lesson}
        modules={modules}
        enrollmentLevel={enrollmentLevel}
        result={result}
      />
    );
  }

  // The server never sees a downloaded lesson being opened, so access is also decided here.
  const isFree = modules.some(
    (module) => module.id === lesson.moduleId && isModuleFree(module, enrollmentLevel),
  );
  if (!isFree && !hasPremiumAccess) return <LockedLesson lessonId={lesson.id} />;

  return (
    <LessonPlayer
      lesson={lesson}
      initialStepIndex={initialStepIndex}
      isFinishing={finishMutation.isPending}
      onFinish={(score) => finishMutation.mutate(score, { onSuccess: showResult })}
    />
  );
}
