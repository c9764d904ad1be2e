import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import Clouds from '@/assets/game/clouds.svg';
import Ground from '@/assets/game/ground.svg';
import HighClouds from '@/assets/game/high-clouds.svg';
import Hills from '@/assets/game/hills.svg';
import Mountains from '@/assets/game/mountains.svg';
import Trees from '@/assets/game/trees.svg';

import { GROUND_Y, STAGE_WIDTH } from './geometry';

// Neighboring tiles overlap, because a scaled edge otherwise shows a seam.
const TILE_STEP = STAGE_WIDTH - 1;

/** From back to front. `speed` is relative to the ground. */
const LAYERS = [
  { Tile: HighClouds, height: 80, bottom: GROUND_Y + 320, speed: 0.1 },
  { Tile: Clouds, height: 80, bottom: GROUND_Y + 200, speed: 0.06 },
  { Tile: Mountains, height: 220, bottom: GROUND_Y - 8, speed: 0.14 },
  { Tile: Hills, height: 130, bottom: GROUND_Y - 8, speed: 0.3 },
  { Tile: Trees, height: 120, bottom: GROUND_Y - 4, speed: 0.55 },
  { Tile: Ground, height: 104, bottom: GROUND_Y - 104, speed: 1 },
];

interface SceneryProps {
  distance: SharedValue<number>;
  width: number;
  /** Clouds above this height are left out, because they would be behind the header. */
  maxHeight: number;
}

type LayerProps = SceneryProps & (typeof LAYERS)[number];

function Layer({ distance, width, Tile, height, bottom, speed }: LayerProps): ReactNode {
  const scrollSpeed = useReducedMotion() ? 0 : speed;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((distance.get() * scrollSpeed) % TILE_STEP) }],
  }));
  return (
    <Animated.View style={[styles.layer, { bottom }, scrollStyle]}>
      {range(Math.ceil(width / TILE_STEP) + 1).map((index) => (
        <View key={index} style={styles.tile}>
          <Tile width={STAGE_WIDTH} height={height} />
        </View>
      ))}
    </Animated.View>
  );
}

export const Scenery = memo(function Scenery(props: SceneryProps): ReactNode {
  return (
    <>
      {LAYERS.filter(({ bottom, height }) => bottom + height <= props.maxHeight).map((layer) => (
        <Layer key={layer.speed} {...props} {...layer} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, flexDirection: 'row' },
  tile: { width: TILE_STEP },
});
