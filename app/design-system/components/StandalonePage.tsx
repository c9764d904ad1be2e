import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

/** The scaffold of a state that is shown in place of the navigator. */
export function StandalonePage({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colors.canvas;
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor }}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
});
