import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card, durationsMs, Entrance, fills, radii, spacing, SPRING, Text } from '@/design-system';
import type { Grade } from '@/domain/scheduling';

import { GRADE_FILLS } from './ReviewControls';

const SWIPE_DISTANCE = 96;
const DEGREES_PER_POINT = 0.05;
const RETURN_DELAY_MS = 1000;
const LAYER_HEIGHT = 9;
const LAYER_OPACITIES = [0.6, 0.3];

function SwipeLabel({
  grade,
  offset,
}: {
  grade: 'again' | 'good';
  offset: SharedValue<number>;
}): ReactNode {
  const { t } = useTranslation();
  const direction = grade === 'good' ? 1 : -1;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, (direction * offset.get()) / SWIPE_DISTANCE)),
  }));
  return (
    <Animated.View aria-hidden style={[styles.label, styles[grade], opacityStyle]}>
      <Card fill={GRADE_FILLS[grade]}>
        <Text variant="section">{t(`flashcards.grades.${grade}`)}</Text>
      </Card>
    </Animated.View>
  );
}

interface CardStackProps {
  remainingCount: number;
  isRevealed: boolean;
  onGrade: (grade: Grade) => void;
  children: ReactNode;
}

/** The top card flips when revealed. A swipe then grades it: right is Good and left is Again. */
export function CardStack({
  remainingCount,
  isRevealed,
  onGrade,
  children,
}: CardStackProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const flipScale = useSharedValue(1);

  useEffect(() => {
    if (!isRevealed) return;
    const timing = { duration: durationsMs.sheetIn, easing: Easing.out(Easing.cubic) };
    flipScale.set(withSequence(withTiming(0.1, { duration: 0 }), withTiming(1, timing)));
  }, [flipScale, isRevealed]);

  const swipe = Gesture.Pan()
    .enabled(isRevealed)
    .activeOffsetX([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) {
        offset.set(withSpring(0, SPRING));
        return;
      }
      const grade = translationX > 0 ? 'good' : 'again';
      const exit = withTiming(
        Math.sign(translationX) * width,
        { duration: durationsMs.sheetOut },
        (isFinished) => {
          if (isFinished) scheduleOnRN(onGrade, grade);
        },
      );
      // The card is still mounted after the delay only if saving the grade failed.
      offset.set(withSequence(exit, withDelay(RETURN_DELAY_MS, withSpring(0, SPRING))));
    });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${offset.get() * DEGREES_PER_POINT}deg` },
      // A 3D rotation would intersect the sibling views on iOS.
      { scaleX: flipScale.get() },
    ],
  }));

  return (
    <View style={styles.stack}>
      {LAYER_OPACITIES.slice(0, remainingCount).map((opacity, index) => {
        const inset = (index + 1) * spacing.lg;
        const bottom = (LAYER_OPACITIES.length - index - 1) * LAYER_HEIGHT;
        return (
          <View
            key={index}
            style={[styles.layer, { opacity, bottom, left: inset, right: inset }]}
          />
        );
      })}
      <Entrance style={styles.growing}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={[styles.growing, cardStyle]}>
            {children}
            <SwipeLabel grade="good" offset={offset} />
            <SwipeLabel grade="again" offset={offset} />
          </Animated.View>
        </GestureDetector>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, paddingBottom: LAYER_OPACITIES.length * LAYER_HEIGHT },
  growing: { flexGrow: 1 },
  layer: {
    position: 'absolute',
    top: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: fills.violet,
  },
  label: { position: 'absolute', top: spacing.md, pointerEvents: 'none' },
  good: { left: spacing.md },
  again: { right: spacing.md },
});
