import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingBody, StatusBarStyle } from './PageScaffold';
import { useBottomInset } from './useBottomInset';
import { fills } from '../primitives/palette';
import { radii, type Spacing, spacing } from '../primitives/scales';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface HeroPageProps {
  header?: ReactNode;
  /** Drawn on the brand color. The panel covers whatever overflows its bottom edge. */
  hero?: ReactNode;
  /** The part that takes the spare height of a tall screen. */
  growingPart?: 'hero' | 'panel';
  footer?: ReactNode;
  /** A `BottomPanel`, shown in place of `footer`. */
  bottomPanel?: ReactNode;
  gap?: Spacing;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The scaffold of a screen with a brand-colored top and a rounded panel that holds `children`. */
export function HeroPage({
  header,
  hero,
  growingPart = 'panel',
  footer,
  bottomPanel,
  gap = 'md',
  scrollViewRef,
  children,
}: HeroPageProps): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const panelStyle = {
    gap: spacing[gap],
    paddingBottom: footer || bottomPanel ? spacing.sm : bottomInset,
    backgroundColor: colors.card,
  };

  return (
    <View style={{ flex: 1, backgroundColor: colors.card }}>
      <ThemeProvider surface="card">
        <ScrollingBody
          ref={scrollViewRef}
          footer={footer}
          bottomPanel={bottomPanel}
          gutter={spacing.lg}
          bounces={false}
          stickyHeaderIndices={[0]}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={styles.content}
        >
          {/* Transparent until scrolled, so that the hero's artwork can extend behind it. */}
          <View style={[styles.header, { paddingTop }, isScrolled && styles.scrolledHeader]}>
            <ThemeProvider surface="brand">
              <StatusBarStyle />
              {header}
            </ThemeProvider>
          </View>
          <View style={[styles.hero, growingPart === 'hero' && styles.growing]}>
            <ThemeProvider surface="brand">{hero}</ThemeProvider>
          </View>
          <View style={[styles.panel, panelStyle, growingPart === 'panel' && styles.growing]}>
            {children}
          </View>
        </ScrollingBody>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, overflow: 'visible', backgroundColor: fills.brand },
  growing: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  scrolledHeader: { backgroundColor: fills.brand },
  hero: { justifyContent: 'flex-end' },
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
});
