import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fontFamilies, typography } from '../primitives/typography';
import type { TextColor } from '../semantic/colors';
import { useTheme } from '../semantic/theme';

export const MAX_FONT_SCALE = 1.5;

type TextVariant = keyof typeof typography;

// As in both systems' own type scales, a heading grows less than body text.
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  hero: 1.1,
  title: 1.15,
  section: 1.3,
};

interface SpanProps extends NativeTextProps {
  color?: TextColor;
  weight?: keyof typeof fontFamilies;
}

/** A part of a `Text`. It inherits whatever it does not set. */
export function Span({ color, weight, style, ...props }: SpanProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        color && { color: colors[color] },
        style,
        weight && { fontFamily: fontFamilies[weight] },
      ]}
      {...props}
    />
  );
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <Span
      color={color}
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
