import { useEffect, useEffectEvent } from 'react';

/** Calls `startPlayback` on mount if `isEnabled`, and whenever that becomes true. */
export function useAutoPlay(isEnabled: boolean, startPlayback: () => unknown): void {
  const startLatestPlayback = useEffectEvent(startPlayback);
  useEffect(() => {
    if (isEnabled) startLatestPlayback();
  }, [isEnabled]);
}
