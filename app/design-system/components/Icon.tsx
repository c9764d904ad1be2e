import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Colors } from '../semantic/colors';
import { useTheme } from '../semantic/theme';

/** The default export of a module in an `@iconify-icons` package. */
export interface IconData {
  body: string;
  width?: number;
  height?: number;
}

interface IconProps {
  icon: IconData;
  size?: number;
  /** Applies to monochrome icons. Artwork and flags keep their own colors. */
  color?: keyof Colors;
}

export function Icon({ icon, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  // Two instances of one icon must not share the ID of a mask.
  const idPrefix = useId().replace(/\W/g, '');
  const body = icon.body.replace(/ id="|url\(#|href="#/g, `$&${idPrefix}`);
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 ${icon.width} ${icon.height}">${body}</svg>`}
        width={size}
        height={size}
        color={colors[color]}
      />
    </View>
  );
}
