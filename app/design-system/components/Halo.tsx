import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Column } from './Layout';
import { applyOpacity, fills, WHITE } from '../primitives/palette';
import { useTheme } from '../semantic/theme';

interface HaloProps {
  /** The diameter of the outer circle, which does not affect layout. */
  diameter: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Two translucent concentric circles behind a picture. */
export function Halo({ diameter, style, children }: HaloProps): ReactNode {
  const isOnFill = useTheme().surface in fills;
  const backgroundColor = isOnFill ? applyOpacity(WHITE, 0.16) : applyOpacity(fills.brand, 0.09);
  return (
    <Column align="center" justify="center" style={[{ pointerEvents: 'box-none' }, style]}>
      {[diameter, diameter * 0.8].map((size, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            pointerEvents: 'none',
            width: size,
            height: size,
            borderRadius: size / 2,
            backgroundColor,
          }}
        />
      ))}
      {children}
    </Column>
  );
}
