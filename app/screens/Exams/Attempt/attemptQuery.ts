import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExamAttemptRead } from '@/api/generated';
import {
  getExamAttemptOptions,
  getExamAttemptQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/i18n/errorMessages';

import { isStageClosedError } from './retries';

const SCORING_POLL_INTERVAL_MS = 1500;

export function useAttemptQuery(attemptId: string): UseQueryResult<ExamAttemptRead> {
  return useQuery({
    ...getExamAttemptOptions({ path: { attemptId } }),
    refetchInterval: ({ state }) => state.data?.state === 'submitted' && SCORING_POLL_INTERVAL_MS,
    // A resumed attempt must not start from a stage that has closed in the meantime.
    gcTime: 0,
  });
}

export async function storeAttempt(attempt: ExamAttemptRead): Promise<void> {
  const queryKey = getExamAttemptQueryKey({ path: { attemptId: attempt.id } });
  // A response that is still in flight may describe the previous stage.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (cachedAttempt) => (cachedAttempt ? attempt : undefined));
}

/** Moves on to the server's current stage when the displayed one has closed. */
export function handleStageError(attemptId: string, error: unknown): void {
  if (isStageClosedError(error))
    void queryClient.invalidateQueries({
      queryKey: getExamAttemptQueryKey({ path: { attemptId } }),
    });
  else showErrorToast(error);
}
