import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/api/errors';
import type { ExamAttemptRead } from '@/api/generated';
import type { RunningStage } from '@/domain/examTiming';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { showToast } from '@/stores/toast';

import { storeAttempt } from './attemptQuery';
import { RETRY_DELAY_MS } from './retries';

export interface StageSubmission {
  /** True from the first try until the next stage replaces this one. */
  hasStarted: boolean;
  /** The latest failure. It stays set during a retry. */
  error: Error | null;
  submitStage: () => void;
}

/** Calls `sendStage` on request or at the deadline, and again after each transient failure. */
export function useStageSubmission(
  stage: RunningStage,
  sendStage: () => Promise<{ data: ExamAttemptRead }>,
): StageSubmission {
  const { t } = useTranslation();
  // Submitting starts the next timed question, which must not run out in the background.
  const isAppActive = useIsAppActive();
  const [error, setError] = useState<Error | null>(null);
  const { mutate, isIdle, isError } = useMutation({
    mutationFn: sendStage,
    onSuccess: ({ data }) => storeAttempt(data),
    onError: (failure) => setError(failure),
  });
  const { hasQuestionTimer } = stage;
  const deadlineMs = stage.startTimeMs + stage.durationSeconds * 1000;

  useEffect(() => {
    if (!isIdle || !isAppActive) return;
    const timeout = setTimeout(
      () => {
        if (!hasQuestionTimer) showToast(t('exams.stage.timeExpired'));
        mutate();
      },
      Math.max(0, deadlineMs - Date.now()),
    );
    return () => clearTimeout(timeout);
  }, [deadlineMs, hasQuestionTimer, isAppActive, isIdle, mutate, t]);

  useEffect(() => {
    if (!isError || !isAppActive || !isTransientError(error)) return;
    const timeout = setTimeout(() => mutate(), RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [error, isAppActive, isError, mutate]);

  return { hasStarted: !isIdle, error, submitStage: () => mutate() };
}
