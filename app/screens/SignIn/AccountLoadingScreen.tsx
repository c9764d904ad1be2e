import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/states/QueryStates';
import { StandalonePage } from '@/design-system';
import { requestSync, useSyncStore } from '@/stores/sync';

/** Shown from sign-in until the first sync has loaded the account. */
export function AccountLoadingScreen(): ReactNode {
  const error = useSyncStore((state) => state.error);
  return (
    <StandalonePage>
      <QueryFallback
        query={{ error, refetch: requestSync }}
        skeletonHeights={[56, 84, 190, 140, 150]}
      />
    </StandalonePage>
  );
}
