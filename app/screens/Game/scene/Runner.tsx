import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { GamePhase } from '@/api/generated';
import Body from '@/assets/game/runner-body.svg';
import LegArtwork from '@/assets/game/runner-leg.svg';
import { Mascot, type MascotPose } from '@/components/Mascot';
import { applyOpacity, INK } from '@/design-system';

import { GROUND_Y, OBSTACLE_X } from './geometry';

const SIZE = 156;
const STRIDE_LENGTH = 36;
const MAX_LEG_DEGREES = 50;
const BOUNCE_HEIGHT = 9;

const STANDING_POSES: Record<Exclude<GamePhase, 'running'>, MascotPose> = {
  lobby: 'neutral',
  countdown: 'neutral',
  blocked: 'speaking',
  guardian: 'thinking',
  finished: 'celebrating',
};

interface DistanceProps {
  distance: SharedValue<number>;
}

/** Returns the position of a leg in its stride, from -1 to 1. */
function getSwing(distance: number): number {
  'worklet';
  return Math.cos((2 * Math.PI * distance) / STRIDE_LENGTH);
}

function Leg({
  distance,
  left,
  direction,
}: DistanceProps & { left: number; direction: 1 | -1 }): ReactNode {
  const swingStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${Math.round(direction * MAX_LEG_DEGREES * getSwing(distance.get()))}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.leg, { left }, swingStyle]}>
      <LegArtwork width={28} height={38} />
    </Animated.View>
  );
}

function RunningMascot({ distance }: DistanceProps): ReactNode {
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -BOUNCE_HEIGHT * Math.abs(getSwing(distance.get())) }],
  }));
  return (
    <Animated.View style={bounceStyle}>
      <Leg distance={distance} left={54} direction={1} />
      <Leg distance={distance} left={72} direction={-1} />
      <View>
        <Body width={SIZE} height={SIZE} />
      </View>
    </Animated.View>
  );
}

export const Runner = memo(function Runner({
  distance,
  phase,
}: DistanceProps & { phase: GamePhase }): ReactNode {
  return (
    <View style={styles.runner}>
      <View style={styles.shadow} />
      {phase === 'running' ? (
        <RunningMascot distance={distance} />
      ) : (
        <Mascot pose={STANDING_POSES[phase]} size={SIZE} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  runner: { position: 'absolute', left: OBSTACLE_X - SIZE, bottom: GROUND_Y - 14 },
  leg: { position: 'absolute', top: 114, transformOrigin: 'center top' },
  shadow: {
    position: 'absolute',
    left: 40,
    bottom: 3,
    width: 76,
    height: 8,
    borderRadius: '50%',
    backgroundColor: applyOpacity(INK, 0.25),
  },
});
