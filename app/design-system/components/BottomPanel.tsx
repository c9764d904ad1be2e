import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { radii, spacing } from '../primitives/scales';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface BottomPanelProps {
  /** The share of the window's height above which `children` scroll. */
  maxHeightFraction?: number;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A raised panel at the bottom edge of the screen. */
export function BottomPanel({
  maxHeightFraction = 0.55,
  header,
  footer,
  children,
}: BottomPanelProps): ReactNode {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * maxHeightFraction;
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.panel, { maxHeight, paddingBottom, backgroundColor: colors.sheet }]}>
      <ThemeProvider surface="sheet">
        {header}
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    boxShadow: '0 -8px 24px rgba(0, 0, 0, 0.12)',
  },
  content: { gap: spacing.sm },
  footer: { gap: spacing.xs },
});
