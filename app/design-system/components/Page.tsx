import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingBody, StatusBarStyle } from './PageScaffold';
import { TAB_BAR_HEIGHT, useBottomInset } from './useBottomInset';
import { type Spacing, spacing } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

interface PageProps {
  header?: ReactNode;
  /** The screen's actions, fixed below the content. */
  footer?: ReactNode;
  gap?: Spacing;
  /** Keeps the content clear of the floating tab bar. */
  hasTabBar?: boolean;
  /** False for content that scrolls itself, such as a FlashList. The keyboard then shrinks it. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The scaffold of a screen on the canvas. It owns safe areas, gutter, scrolling and keyboard. */
export function Page({
  header,
  footer,
  gap = 'sm',
  hasTabBar,
  isScrollable = true,
  children,
}: PageProps): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset() + (hasTabBar ? TAB_BAR_HEIGHT + spacing.sm : 0);

  return (
    <View style={[styles.fill, { paddingTop, backgroundColor: colors.background }]}>
      <StatusBarStyle />
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollingBody
          footer={footer}
          gutter={spacing.md}
          contentContainerStyle={[
            styles.content,
            { gap: spacing[gap], paddingBottom: footer ? spacing.xxs : bottomInset },
          ]}
        >
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.sm - bottomInset}
          style={styles.fill}
        >
          <View
            style={[styles.content, styles.fill, { gap: spacing[gap], paddingBottom: bottomInset }]}
          >
            {children}
            {footer}
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
});
