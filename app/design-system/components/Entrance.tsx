import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../primitives/motion';
import { spacing } from '../primitives/scales';

interface EntranceProps extends ViewProps {
  /** The position among siblings that enter one after another. */
  index?: number;
}

/** Fades its children in on mount, and slides them up unless motion is reduced. */
export function Entrance({ index = 0, style, ...props }: EntranceProps): ReactNode {
  const offset = useReducedMotion() ? 0 : spacing.sm;
  const progress = useSharedValue(0);

  useEffect(() => {
    const animation = withTiming(1, {
      duration: durationsMs.entrance,
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(index * durationsMs.stagger, animation));
  }, [index, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));

  return <Animated.View style={[style, entranceStyle]} {...props} />;
}
