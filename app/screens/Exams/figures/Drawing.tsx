import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { fontFamilies, useTheme } from '@/design-system';

interface DrawingProps {
  label: string;
  width: number;
  height: number;
  children: ReactNode;
}

/** An SVG canvas of `width` by `height` units, scaled to the available width. */
export function Drawing({ label, width, height, children }: DrawingProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function DrawingLabel(props: ComponentProps<typeof SvgText>): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.secondary}
      fontFamily={fontFamilies.semibold}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}
