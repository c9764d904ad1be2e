import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { useBottomInset } from './useBottomInset';
import { WHITE } from '../primitives/palette';
import { spacing } from '../primitives/scales';
import { useTheme } from '../semantic/theme';

/** While the screen is focused, matches the status bar to the text of the current surface. */
export function StatusBarStyle(): ReactNode {
  const statusBar = useTheme().colors.text === WHITE ? 'light' : 'dark';
  return useIsFocused() && <SystemBars style={{ statusBar }} />;
}

interface ScrollingBodyProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  footer?: ReactNode;
  /** Spans the full width and applies the bottom inset itself, unlike `footer`. */
  bottomPanel?: ReactNode;
  gutter: number;
}

/** Scrolling content above a footer. The footer and the focused field stay above the keyboard. */
export function ScrollingBody({
  footer,
  bottomPanel,
  gutter,
  ...scrollProps
}: ScrollingBodyProps): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // An overflow of spacing.sm or less hides only the content's padding.
  const hasOverflow = contentHeight - viewportHeight > spacing.sm;

  return (
    <>
      <KeyboardAwareScrollView
        style={styles.scrollView}
        bottomOffset={footerHeight + spacing.md}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        {...scrollProps}
      />
      <KeyboardStickyView
        offset={{ opened: bottomInset - spacing.sm }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {Boolean(footer) && (
          <View
            style={[
              styles.footer,
              {
                paddingHorizontal: gutter,
                paddingBottom: bottomInset,
                backgroundColor: colors.background,
                borderTopColor: hasOverflow ? colors.track : colors.background,
              },
            ]}
          >
            {footer}
          </View>
        )}
        {bottomPanel}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1 },
});
