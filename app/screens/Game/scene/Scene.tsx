import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { GameStateMessage } from '@/api/generated';
import GuardianArtwork from '@/assets/mascot/guardian.svg';
import { applyOpacity, fills, WHITE } from '@/design-system';

import { getStopDistance, GROUND_Y, OBSTACLE_X, STAGE_HEIGHT, STAGE_WIDTH } from './geometry';
import { Runner } from './Runner';
import { Scenery } from './Scenery';
import { useRunDistance } from './useRunDistance';
import { Wall } from './Wall';

const GUARDIAN_SIZE = 176;

interface ObstacleProps {
  distance: SharedValue<number>;
  stopDistance: number;
  children: ReactNode;
}

function Obstacle({ distance, stopDistance, children }: ObstacleProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: stopDistance - distance.get() }],
  }));
  return <Animated.View style={[styles.obstacle, positionStyle]}>{children}</Animated.View>;
}

interface SceneProps {
  state: GameStateMessage;
  isStopped: boolean;
}

/** Fills its parent. It repeats what the panel says, so it is hidden from screen readers. */
export function Scene({ state, isStopped }: SceneProps): ReactNode {
  const { phase, promptIndex, walls } = state;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const distance = useRunDistance(state, !isStopped && phase !== 'countdown');
  const { width = STAGE_WIDTH, height = STAGE_HEIGHT } = layout ?? {};
  const scale = Math.min(width / STAGE_WIDTH, height / STAGE_HEIGHT) || 1;

  return (
    <View
      aria-hidden
      style={styles.scene}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <View style={[styles.sun, { transform: [{ scale }] }]} />
      <View style={[styles.stage, { width: width / scale, transform: [{ scale }] }]}>
        <Scenery distance={distance} width={width / scale} maxHeight={height / scale} />
        {promptIndex >= walls.length - 1 && (
          <Obstacle distance={distance} stopDistance={getStopDistance(walls.length, walls.length)}>
            <GuardianArtwork width={GUARDIAN_SIZE} height={GUARDIAN_SIZE} />
          </Obstacle>
        )}
        <Runner distance={distance} phase={phase} />
        {walls.map(
          ({ text, outcome }, index) =>
            (index === promptIndex || index === promptIndex - 1) && (
              <Obstacle
                key={index}
                distance={distance}
                stopDistance={getStopDistance(index, walls.length)}
              >
                <Wall text={text} outcome={outcome} />
              </Obstacle>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, pointerEvents: 'none' },
  stage: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: STAGE_HEIGHT,
    transformOrigin: 'left bottom',
  },
  sun: {
    position: 'absolute',
    left: '9%',
    top: '18%',
    width: 60,
    height: 60,
    borderRadius: 30,
    backgroundColor: fills.lemon,
    boxShadow: `0 0 0 16px ${applyOpacity(WHITE, 0.22)}`,
  },
  obstacle: { position: 'absolute', left: OBSTACLE_X, bottom: GROUND_Y - 6 },
});
