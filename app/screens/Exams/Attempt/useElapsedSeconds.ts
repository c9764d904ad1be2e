import { getElapsedSeconds, type RunningStage } from '@/domain/examTiming';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const TICK_INTERVAL_MS = 250;

/** Renders the caller on every tick, so long lists must not be among its children. */
export function useElapsedSeconds(stage: RunningStage): number {
  return getElapsedSeconds(stage, useCurrentTime(TICK_INTERVAL_MS));
}
