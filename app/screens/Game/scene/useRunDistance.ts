import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { GameStateMessage } from '@/api/generated';

import { getStopDistance, OBSTACLE_X, STAGE_WIDTH } from './geometry';

const SPRINT_PIXELS_PER_MS = 0.6;
// The scene must not fall behind a player who breaks walls faster than the runner sprints.
const MAX_SPRINT_MS = 650;
const VISIBLE_DISTANCE = STAGE_WIDTH - OBSTACLE_X;
const MIN_APPROACH_MS = 600;

/**
 * Returns the distance that the runner has covered, which drives every moving part of the scene.
 * The runner sprints until the next wall is visible, and reaches it at the server's arrival time.
 */
export function useRunDistance(state: GameStateMessage, isMoving: boolean): SharedValue<number> {
  const stopIndex = Math.min(state.promptIndex, state.walls.length);
  const previousStop = getStopDistance(stopIndex - 1, state.walls.length);
  const nextStop = getStopDistance(stopIndex, state.walls.length);
  const distance = useSharedValue(previousStop);
  // Every heartbeat changes this value, which must not restart the animation.
  const getRemainingMs = useEffectEvent(() => state.phaseRemainingMs ?? 0);

  useEffect(() => {
    if (!isMoving) return;
    const sprintEnd = Math.max(distance.get(), previousStop, nextStop - VISIBLE_DISTANCE);
    const sprintMs = Math.min(MAX_SPRINT_MS, (sprintEnd - distance.get()) / SPRINT_PIXELS_PER_MS);
    const approachMs = Math.max(MIN_APPROACH_MS, getRemainingMs() - sprintMs);
    distance.set(
      withSequence(
        withTiming(sprintEnd, { duration: sprintMs, easing: Easing.linear }),
        withTiming(nextStop, { duration: approachMs, easing: Easing.bezier(0.1, 0.3, 0.6, 0.72) }),
      ),
    );
    return () => cancelAnimation(distance);
  }, [distance, isMoving, nextStop, previousStop]);

  return distance;
}
