import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Entrance, FlexibleArtwork, Halo, HeroPage, spacing, Text } from '@/design-system';

import { Confetti } from './Confetti';
import { Mascot } from '../Mascot';

interface CelebrationPageProps {
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The screen at the end of an activity: the mascot in confetti above a panel of results. */
export function CelebrationPage({
  title,
  subtitle,
  footer,
  children,
}: CelebrationPageProps): ReactNode {
  const hero = (
    <Column align="center" justify="center" gap="xs" style={styles.hero}>
      <Entrance style={styles.titles}>
        <Text role="heading" variant="hero" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text weight="semibold" align="center" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </Entrance>
      <FlexibleArtwork minHeight={88} maxHeight={260}>
        {(size) => (
          <Halo diameter={size * 1.5}>
            <Mascot pose="celebrating" size={size} />
          </Halo>
        )}
      </FlexibleArtwork>
      <Confetti />
    </Column>
  );
  return (
    <HeroPage hero={hero} growingPart="hero" gap="sm" footer={footer}>
      {children}
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.xs },
  subtitle: { paddingHorizontal: spacing.xxl },
  titles: { zIndex: 1, gap: spacing.xxs, paddingHorizontal: spacing.md },
});
