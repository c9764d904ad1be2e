import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Entrance, FLOATING_SHADOW, spacing, Text } from '@/design-system';
import { useToastStore } from '@/stores/toast';

const DISPLAY_DURATION_MS = 4000;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const top = useSafeAreaInsets().top + spacing.xs;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => useToastStore.setState({ toast: null }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    toast && (
      <Entrance key={toast.message} style={[styles.container, { top }]}>
        <Card fill={toast.tone} style={{ boxShadow: FLOATING_SHADOW }}>
          <Text role="status" weight="semibold">
            {toast.message}
          </Text>
        </Card>
      </Entrance>
    )
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
