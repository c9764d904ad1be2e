import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ExamAttemptSummary, listExamAttempts } from '@/api/generated';

import { getPollIntervalMs } from './useMockTests';

// A short first page keeps the choice of sections, which follows the history, in view.
const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 20;

export type AttemptHistoryQuery = UseInfiniteQueryResult<ExamAttemptSummary[]>;

/** The attempts at one test, from newest to oldest. Refetched on returning to the screen. */
export function useAttemptHistory(examId: string): AttemptHistoryQuery {
  return useInfiniteQuery({
    queryKey: ['examAttemptHistory', examId],
    async queryFn({ pageParam: before, signal }) {
      const pageSize = before ? PAGE_SIZE : FIRST_PAGE_SIZE;
      // The extra attempt shows whether another page exists.
      const query = { examId, before, limit: pageSize + 1 };
      const { data } = await listExamAttempts({ query, signal });
      return { attempts: data.slice(0, pageSize), isLast: data.length <= pageSize };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ attempts, isLast }) => (isLast ? undefined : attempts.at(-1)?.startedAt),
    select: ({ pages }) => pages.flatMap(({ attempts }) => attempts),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.data?.pages.flatMap(({ attempts }) => attempts)),
    // The screen opens with the first page only.
    gcTime: 0,
  });
}
