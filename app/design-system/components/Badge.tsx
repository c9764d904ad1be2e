import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconData } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { type Fill, fills, getTint } from '../primitives/palette';
import { radii, spacing } from '../primitives/scales';
import type { Tone } from '../semantic/colors';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface BadgeProps {
  label: string;
  icon?: IconData;
  /** Colored text on a translucent background. */
  tone?: Tone;
  /** Dark text on a bright background. */
  fill?: Fill;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, tone, fill, style }: BadgeProps): ReactNode {
  const { colors, surface } = useTheme();
  const backgroundColor = (fill && fills[fill]) ?? (tone && getTint(tone)) ?? colors.raised;
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor }, style]}>
      <ThemeProvider surface={fill ?? surface}>
        {icon && <Icon icon={icon} size={14} color={tone} />}
        <Text variant="caption" weight="bold" color={tone}>
          {label}
        </Text>
      </ThemeProvider>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radii.panel },
});
