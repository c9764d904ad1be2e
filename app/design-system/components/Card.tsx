import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { applyOpacity, type Fill, WHITE } from '../primitives/palette';
import { radii, type Spacing, spacing } from '../primitives/scales';
import { getRaisedSurface, resolveColors } from '../semantic/colors';
import { ThemeProvider, useTheme } from '../semantic/theme';

const HIGHLIGHT_COLORS = [applyOpacity(WHITE, 0), applyOpacity(WHITE, 0.14)] as const;

interface CardProps extends ViewProps {
  /** Without a fill, the card is one step lighter or darker than the surface behind it. */
  fill?: Fill;
  gap?: Spacing;
  onPress?: () => void;
}

export function Card({ fill, gap, onPress, style, children, ...props }: CardProps): ReactNode {
  const { scheme, surface: parentSurface } = useTheme();
  const surface = fill ?? getRaisedSurface(scheme, parentSurface);
  const cardStyle = [
    styles.card,
    { backgroundColor: resolveColors(scheme, surface).background, gap: gap && spacing[gap] },
    style,
  ];
  const content = (
    <ThemeProvider surface={surface}>
      {fill && (
        <LinearGradient
          colors={HIGHLIGHT_COLORS}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </ThemeProvider>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
});
