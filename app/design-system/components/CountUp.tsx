import { type ReactNode, useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, type TextProps } from './Text';
import { durationsMs } from '../primitives/motion';

interface CountUpProps extends Omit<TextProps, 'children'> {
  value: number;
  formatValue?: (value: number) => string;
}

/** An integer that counts up to `value`. Screen readers get the final value at once. */
export function CountUp({ value, formatValue = String, style, ...props }: CountUpProps): ReactNode {
  const [displayedValue, setDisplayedValue] = useState(0);
  const animatedValue = useSharedValue(0);

  useEffect(() => {
    animatedValue.set(
      withTiming(value, { duration: durationsMs.countUp, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, value]);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDisplayedValue, current);
    },
  );

  return (
    <Text
      role="img"
      aria-label={formatValue(value)}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...props}
    >
      {formatValue(displayedValue)}
    </Text>
  );
}
