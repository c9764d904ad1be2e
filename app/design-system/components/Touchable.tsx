import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING } from '../primitives/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks, or with reduced motion dims, while pressed. */
export function Touchable({ style, onPressIn, onPressOut, ...props }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.7]) }
      : { transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }] },
  );

  return (
    <AnimatedPressable
      role="button"
      style={[style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, SPRING));
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
