import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  getTint,
  Icon,
  type IconData,
  radii,
  spacing,
  Text,
  type Tone,
  useTheme,
} from '@/design-system';

interface AvatarProps {
  /** A number, a band or an icon. */
  content: string | IconData;
  tone?: Tone;
  size?: 28 | 44;
}

/** The round element that leads a row. It widens for a long text. */
export function Avatar({ content, tone, size = 44 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? getTint(tone) : colors.hairline;
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.circle, { minWidth: size, minHeight: size, backgroundColor }]}
    >
      {typeof content === 'string' ? (
        <Text variant={size === 44 ? 'body' : 'bodySmall'} weight="bold" color={tone}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} size={size / 2} color={tone ?? 'secondary'} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: { paddingHorizontal: spacing.xs, borderRadius: radii.panel },
});
