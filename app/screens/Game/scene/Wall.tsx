import { range, sum } from 'es-toolkit';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { WallRead } from '@/api/generated';
import { Entrance, INK, radii, spacing, Text, ThemeProvider } from '@/design-system';

const ROW_COUNT = 8;
const ROW_HEIGHT = 19;
const WIDTH = 64;
const LABEL_WIDTH = 240;
const MORTAR_COLOR = '#A9472F';
const SHATTER_DURATION_MS = 900;
const LOWERING_DURATION_MS = 250;
const FALL_DISTANCE = 420;

const BRICKS = range(ROW_COUNT)
  .flatMap((row) => {
    const widths = row % 2 === 0 ? [32, 32] : [17, 30, 17];
    return widths.map((width, column) => ({ row, width, left: sum(widths.slice(0, column)) }));
  })
  .map(({ row, width, left }, index) => {
    // A fixed pseudorandom value from -1 to 1.
    const spread = Math.sin(index * 12.9898);
    return {
      style: {
        width,
        left,
        bottom: row * ROW_HEIGHT,
        backgroundColor: index % 3 === 0 ? '#FFA584' : '#F0835F',
      },
      velocityX: 200 + 3 * left + 190 * spread,
      velocityY: 220 + 30 * row + 90 * Math.cos(index * 7.233),
      degrees: 540 * spread,
    };
  });

interface BrickProps {
  brick: (typeof BRICKS)[number];
  shatterProgress: SharedValue<number>;
}

function Brick({ brick, shatterProgress }: BrickProps): ReactNode {
  const { velocityX, velocityY, degrees } = brick;
  const flightStyle = useAnimatedStyle(() => {
    const progress = shatterProgress.get();
    return {
      opacity: interpolate(progress, [0, 0.75, 1], [1, 1, 0]),
      transform: [
        { translateX: velocityX * progress },
        { translateY: FALL_DISTANCE * progress ** 2 - velocityY * progress },
        { rotate: `${Math.round(degrees * progress)}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.brick, brick.style, flightStyle]} />;
}

/** A broken wall shatters, and a skipped one is lowered into the ground. */
export const Wall = memo(function Wall({ text, outcome }: WallRead): ReactNode {
  const shatterProgress = useSharedValue(0);
  const heightScale = useSharedValue(1);
  const heightStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: heightScale.get() }] }));

  useEffect(() => {
    if (outcome === 'skipped') {
      heightScale.set(withTiming(0, { duration: LOWERING_DURATION_MS }));
    } else if (outcome) {
      shatterProgress.set(withTiming(1, { duration: SHATTER_DURATION_MS, easing: Easing.linear }));
    }
  }, [heightScale, outcome, shatterProgress]);

  return (
    <Entrance>
      <Animated.View style={[styles.wall, heightStyle]}>
        {outcome === null && <View style={styles.mortar} />}
        {BRICKS.map((brick, index) => (
          <Brick key={index} brick={brick} shatterProgress={shatterProgress} />
        ))}
      </Animated.View>
      {outcome === null && (
        <View style={styles.labelArea}>
          <View style={styles.labelPointer} />
          <View style={styles.label}>
            <ThemeProvider surface="brand">
              <Text variant="cardTitle" color="inverseText" align="center" allowFontScaling={false}>
                {text}
              </Text>
            </ThemeProvider>
          </View>
        </View>
      )}
    </Entrance>
  );
});

const styles = StyleSheet.create({
  wall: { width: WIDTH, height: ROW_COUNT * ROW_HEIGHT, transformOrigin: 'center bottom' },
  mortar: { position: 'absolute', inset: -1, borderRadius: 5, backgroundColor: MORTAR_COLOR },
  brick: {
    position: 'absolute',
    height: ROW_HEIGHT,
    borderWidth: 1.25,
    borderRadius: 4,
    borderColor: MORTAR_COLOR,
  },
  labelArea: {
    position: 'absolute',
    left: (WIDTH - LABEL_WIDTH) / 2,
    bottom: ROW_COUNT * ROW_HEIGHT + spacing.sm,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: INK,
  },
  labelPointer: {
    position: 'absolute',
    bottom: -5,
    width: 14,
    height: 14,
    backgroundColor: INK,
    transform: [{ rotate: '45deg' }],
  },
});
