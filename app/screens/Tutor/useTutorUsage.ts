import { useQuery } from '@tanstack/react-query';

import type { TutorUsageRead } from '@/api/generated';
import { getTutorUsageOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useHasPremiumAccess } from '@/hooks/useAccount';

// Bounds the polling of a device whose clock is ahead of the server's.
const MIN_REFETCH_INTERVAL_MS = 3000;

/** Returns the free tier's usage, which is fetched again at its reset. Undefined with premium. */
export function useTutorUsage(): TutorUsageRead | undefined {
  const hasPremiumAccess = useHasPremiumAccess();
  const { data: usage } = useQuery({
    ...getTutorUsageOptions(),
    enabled: !hasPremiumAccess,
    refetchInterval: ({ state: { data } }) =>
      data && Math.max(Date.parse(data.resetsAt) - Date.now(), MIN_REFETCH_INTERVAL_MS),
  });
  return hasPremiumAccess || usage?.dailyLimit === null ? undefined : usage;
}

export function storeTutorUsage(usage: TutorUsageRead): void {
  queryClient.setQueryData(getTutorUsageOptions().queryKey, usage);
}

export function refreshTutorUsage(): void {
  void queryClient.invalidateQueries({ queryKey: getTutorUsageOptions().queryKey });
}
