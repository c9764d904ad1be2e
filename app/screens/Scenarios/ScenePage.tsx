import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  fills,
  radii,
  spacing,
  StatusBarStyle,
  ThemeProvider,
  useBottomInset,
  useTheme,
} from '@/design-system';

interface ScenePageProps {
  header: ReactNode;
  scene: ReactNode;
  children: ReactNode;
}

/** Looks like a HeroPage, but does not scroll, because its panel holds a list that does. */
export function ScenePage({ header, scene, children }: ScenePageProps): ReactNode {
  const backgroundColor = useTheme().colors.card;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm - paddingBottom}
      style={{ flex: 1, backgroundColor }}
    >
      <View style={[styles.page, { paddingTop }]}>
        <ThemeProvider surface="brand">
          <StatusBarStyle />
          <View style={styles.header}>{header}</View>
          {scene}
        </ThemeProvider>
        <View style={[styles.panel, { paddingBottom, backgroundColor }]}>
          <ThemeProvider surface="card">{children}</ThemeProvider>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fills.brand },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  panel: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
});
