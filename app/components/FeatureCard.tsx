import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Card,
  Column,
  type Fill,
  Halo,
  Icon,
  type IconData,
  spacing,
  Text,
  useTheme,
} from '@/design-system';

import { Mascot, type MascotPose } from './Mascot';

// In a narrower window, or with larger text, the artwork shrinks in proportion.
const REFERENCE_WINDOW_WIDTH = 390;

// Sizes in points. The artwork overflows the card's bottom right corner, which clips it.
const LAYOUTS = {
  half: {
    minHeight: 168,
    pictureSize: 88,
    mascotSize: 124,
    haloDiameter: 140,
    titleVariant: 'cardTitle',
  },
  full: {
    minHeight: 168,
    pictureSize: 132,
    mascotSize: 168,
    haloDiameter: 230,
    titleVariant: 'section',
  },
} as const;

interface FeatureCardProps {
  /** A `half` card shares a Row with another. */
  width: keyof typeof LAYOUTS;
  fill: Fill;
  label: string;
  title: string;
  artwork: IconData | MascotPose;
  onPress?: () => void;
  /** Shown at the bottom left. */
  children?: ReactNode;
}

/** A bright card with large artwork that leads to a feature. */
export function FeatureCard({
  width,
  fill,
  label,
  title,
  artwork,
  onPress,
  children,
}: FeatureCardProps): ReactNode {
  const layout = LAYOUTS[width];
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const artworkScale = Math.min(1, windowWidth / fontScale / REFERENCE_WINDOW_WIDTH);
  const pictureSize = layout.pictureSize * artworkScale;
  const textStyle = width === 'full' && { marginRight: pictureSize - spacing.md };
  return (
    <Card
      fill={fill}
      gap="sm"
      onPress={onPress}
      style={[styles.card, { minHeight: layout.minHeight }, width === 'half' && styles.half]}
    >
      <Halo
        diameter={layout.haloDiameter * artworkScale}
        style={[styles.artwork, { width: pictureSize, height: pictureSize }]}
      >
        {typeof artwork === 'string' ? (
          <Mascot pose={artwork} size={layout.mascotSize * artworkScale} />
        ) : (
          <Icon icon={artwork} size={pictureSize} />
        )}
      </Halo>
      <Column gap="xxs">
        <Text variant="label">{label}</Text>
        <Text variant={layout.titleVariant} weight="extrabold" style={textStyle}>
          {title}
        </Text>
      </Column>
      <Column gap="sm" align="flex-start" style={textStyle}>
        {children}
      </Column>
    </Card>
  );
}

/** The round icon in the corner of a FeatureCard. `isInverse` marks a padlock. */
export function FeatureCardIcon({
  icon,
  isInverse,
}: {
  icon: IconData;
  isInverse?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.icon, { backgroundColor: isInverse ? colors.text : colors.raised }]}
    >
      <Icon icon={icon} size={16} color={isInverse ? 'inverseText' : 'text'} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  half: { flex: 1, alignSelf: 'stretch' },
  artwork: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
  icon: { width: 34, height: 34, borderRadius: 17 },
});
