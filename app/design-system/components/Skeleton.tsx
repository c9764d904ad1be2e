import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{ height, width, opacity, borderRadius: radii.card, backgroundColor: colors.raised }}
    />
  );
}
