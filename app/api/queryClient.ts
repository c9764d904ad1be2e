import { QueryClient } from '@tanstack/react-query';

import { type ErrorCode, getErrorCode } from './errors';

const MAX_RETRY_COUNT = 2;
const RETRYABLE_CODES: ErrorCode[] = ['service_unavailable', 'speech_busy'];

export const queryClient = new QueryClient({
  defaultOptions: {
    // In the default network mode an offline request pauses silently. Failing shows "Needs internet".
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && RETRYABLE_CODES.includes(getErrorCode(error)),
    },
    mutations: { networkMode: 'always' },
  },
});
