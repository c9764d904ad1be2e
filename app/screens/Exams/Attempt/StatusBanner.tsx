import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  getTint,
  Icon,
  type IconData,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  Text,
  type Tone,
  useAnnouncement,
} from '@/design-system';

interface StatusBannerProps {
  icon: IconData;
  tone: Tone;
  message: string;
  action?: ReactNode;
}

export function StatusBanner({ icon, tone, message, action }: StatusBannerProps): ReactNode {
  useAnnouncement(tone === 'brand' ? null : message);

  return (
    <Row gap="xs" style={[styles.banner, { backgroundColor: getTint(tone) }]}>
      <Icon icon={icon} size={20} color={tone} />
      <Text
        role={tone === 'brand' ? undefined : 'alert'}
        variant="bodySmall"
        weight="medium"
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm, borderRadius: radii.option },
  message: { flex: 1, paddingVertical: spacing.xxs },
});
