import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Column } from './Layout';
import { getProgressAccessibilityProps } from './progressAccessibility';
import { durationsMs } from '../primitives/motion';
import { applyOpacity, type Fill, fills } from '../primitives/palette';
import { useTheme } from '../semantic/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  size: number;
  fill?: Fill;
  children?: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  size,
  fill,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const color = fill ? fills[fill] : colors.progress;
  const center = size / 2;
  const strokeWidth = Math.max(5, Math.round(size * 0.1));
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), { duration: durationsMs.countUp }));
  }, [animatedFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size }}
      {...getProgressAccessibilityProps(label, fraction)}
    >
      <LinearGradient
        colors={[applyOpacity(color, fraction > 0 ? 0.14 : 0), applyOpacity(color, 0)]}
        style={[StyleSheet.absoluteFill, { borderRadius: center, margin: strokeWidth / 2 }]}
      />
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.track} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            transform={`rotate(-90 ${center} ${center})`}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
