import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { fills } from '@/design-system';

const FALL_DISTANCE = 120;
const FALL_DURATION_MS = 1400;

const PIECES = [
  { left: '7%', top: '8%', degrees: -35, fill: 'pink' },
  { left: '91%', top: '12%', degrees: 25, fill: 'lemon' },
  { left: '8%', top: '36%', degrees: 20, fill: 'lemon' },
  { left: '88%', top: '40%', degrees: 55, fill: 'pink' },
  { left: '13%', top: '62%', degrees: -30, fill: 'pink' },
  { left: '91%', top: '66%', degrees: -20, fill: 'lemon' },
  { left: '5%', top: '84%', degrees: 50, fill: 'peach' },
  { left: '84%', top: '88%', degrees: 30, fill: 'peach' },
] as const;

function Piece({ left, top, degrees, fill }: (typeof PIECES)[number]): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const fallStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: FALL_DISTANCE * (progress.get() - 1) },
      { rotate: `${(degrees + Math.sign(degrees) * 360) * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.piece, { left, top, backgroundColor: fills[fill] }, fallStyle]} />
  );
}

/** Falls once along both edges of its parent and stays there. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PIECES.map((piece, index) => (
        <Piece key={index} {...piece} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 18, borderRadius: 3 },
});
