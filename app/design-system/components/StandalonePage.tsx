import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

/** The scaffold of a state that is shown in place of the navigator. */
export function StandalonePage({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colors.canvas;
  return (
    <SafeAreaView style={{ flex: 1, padding: spacing.md, backgroundColor }}>
      {children}
    </SafeAreaView>
  );
}
