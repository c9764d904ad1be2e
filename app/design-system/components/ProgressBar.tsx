import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row } from './Layout';
import { getProgressAccessibilityProps } from './progressAccessibility';
import { durationsMs } from '../primitives/motion';
import { type Fill, fills } from '../primitives/palette';
import { useTheme } from '../semantic/theme';

interface SegmentProps {
  /** From 0 to 1. */
  fraction: number;
  fill?: Fill;
  height?: number;
}

function Segment({ fraction, fill, height = 6 }: SegmentProps): ReactNode {
  const { colors } = useTheme();
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationsMs.entrance }),
  }));
  const shape = { height, borderRadius: height / 2 };
  return (
    <View style={[shape, { flex: 1, overflow: 'hidden', backgroundColor: colors.track }]}>
      <Animated.View
        style={[shape, { backgroundColor: fill ? fills[fill] : colors.progress }, widthStyle]}
      />
    </View>
  );
}

interface ProgressBarProps extends SegmentProps {
  label: string;
  segmentCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  fraction,
  segmentCount = 1,
  style,
  ...segmentProps
}: ProgressBarProps): ReactNode {
  return (
    <Row gap="xxs" style={style} {...getProgressAccessibilityProps(label, fraction)}>
      {range(segmentCount).map((index) => (
        <Segment key={index} fraction={fraction * segmentCount - index} {...segmentProps} />
      ))}
    </Row>
  );
}
