import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import {
  type ExamAttemptSummary,
  type ExamRead,
  listExamAttempts,
  listExams,
} from '@/api/generated';
import type { QueryState } from '@/hooks/useCachedQuery';

const SCORING_POLL_INTERVAL_MS = 5000;

/** A list is polled while one of its attempts is being scored. */
export function getPollIntervalMs(attempts: ExamAttemptSummary[] = []): number | false {
  return attempts.some(({ state }) => state === 'submitted') && SCORING_POLL_INTERVAL_MS;
}

/** The tests, and the learner's latest attempts, newest first. Refetched on returning to a screen. */
export function useMockTests(): QueryState<{ exams: ExamRead[]; attempts: ExamAttemptSummary[] }> {
  const { data, error, refetch } = useQuery({
    queryKey: ['mockTests'],
    async queryFn({ signal }) {
      const [exams, attempts] = await Promise.all([
        listExams({ signal }),
        listExamAttempts({ signal }),
      ]);
      return { exams: exams.data, attempts: attempts.data };
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.attempts),
  });
  // A cached list would offer tests that cannot start offline or without premium.
  return { data: error ? undefined : data, error, refetch };
}
