import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient } from '@/api/queryClient';
import { useServices } from '@/services/context';
import type { MicrophonePermission } from '@/services/microphone';

const QUERY_KEY = ['microphonePermission'];

interface MicrophonePermissionState {
  /** Undefined while it is read. It is read again whenever the app returns to the foreground. */
  status: MicrophonePermission | undefined;
  /** Shows the system's dialog if the learner has not decided yet. Resolves to true when granted. */
  requestPermission: () => Promise<boolean>;
}

export function useMicrophonePermission(): MicrophonePermissionState {
  const { microphone } = useServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => microphone.getPermission(),
  });

  const requestPermission = useCallback(async () => {
    let permission = await microphone.getPermission();
    if (permission === 'undetermined') permission = await microphone.requestPermission();
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission === 'granted';
  }, [microphone]);

  return { status, requestPermission };
}
