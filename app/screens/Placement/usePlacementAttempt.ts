import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import {
  answerPlacementItem,
  openPlacementAttempt,
  type PlacementAnswer,
  type PlacementAttemptRead,
  replacePlacementSentence,
} from '@/api/generated';
import { useActiveEnrollment } from '@/hooks/useAccount';
import type { QueryState } from '@/hooks/useCachedQuery';
import { showErrorToast } from '@/i18n/errorMessages';
import { storeEnrollment } from '@/stores/account';

type AttemptRequest = () => Promise<{ data: PlacementAttemptRead }>;

export interface PlacementActions {
  isSending: boolean;
  sendAnswer: (answer: PlacementAnswer) => void;
  replaceSentence: () => void;
}

/** Resumes the active enrollment's placement test, or starts one. */
export function usePlacementAttempt(): {
  query: QueryState<PlacementAttemptRead>;
  actions: PlacementActions;
} {
  const enrollment = useActiveEnrollment();
  const queryClient = useQueryClient();
  const queryKey = ['placementAttempt', enrollment.id];
  const query = useQuery({
    queryKey,
    queryFn: async () =>
      (await openPlacementAttempt({ body: { enrollmentId: enrollment.id } })).data,
    // A refetch on the result screen would start another test.
    staleTime: 'static',
    gcTime: 0,
  });
  const mutation = useMutation({ mutationFn: (request: AttemptRequest) => request() });
  const path = { attemptId: query.data?.id ?? '' };

  function sendRequest(request: AttemptRequest): void {
    mutation.mutate(request, {
      onSuccess({ data: attempt }) {
        queryClient.setQueryData(queryKey, attempt);
        if (attempt.step.type === 'result')
          storeEnrollment({ ...enrollment, level: attempt.step.level, placementDone: true });
      },
      onError(error) {
        showErrorToast(error);
        // Another device skipped or restarted the test.
        if (getErrorCode(error) === 'not_found') void query.refetch();
      },
    });
  }

  return {
    query,
    actions: {
      isSending: mutation.isPending,
      sendAnswer: (body) => sendRequest(() => answerPlacementItem({ path, body })),
      replaceSentence: () => sendRequest(() => replacePlacementSentence({ path })),
    },
  };
}
