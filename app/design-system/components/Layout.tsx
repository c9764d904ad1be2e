import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
