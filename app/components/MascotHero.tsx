import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Halo, Icon, type IconData, Row, spacing } from '@/design-system';

import { Mascot, type MascotPose } from './Mascot';

// The share of the mascot's height that the panel of a HeroPage covers.
const COVERED_FRACTION = 0.22;

interface MascotHeroProps {
  pose: MascotPose;
  headwear?: IconData;
  /** Text beside the mascot. Without it, the mascot is centered. */
  children?: ReactNode;
}

/** The `hero` of a HeroPage: the mascot, half behind the panel. */
export function MascotHero({ pose, headwear, children }: MascotHeroProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const sizeBesideText = (width * 0.44) / Math.max(1, fontScale);
  const size = Math.min(children ? sizeBesideText : 220, height * 0.23);
  return (
    <Row align="flex-end" justify="center">
      {children && (
        <Column flex={1} gap="xxs" style={styles.text}>
          {children}
        </Column>
      )}
      <Halo
        diameter={size * 1.4}
        style={{ marginBottom: -size * COVERED_FRACTION, marginTop: -spacing.md }}
      >
        <Mascot pose={pose} size={size} />
        {headwear && (
          <Column style={{ position: 'absolute', top: -size * 0.11, left: size * 0.35 }}>
            <Icon icon={headwear} size={size * 0.34} />
          </Column>
        )}
      </Halo>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { zIndex: 1, paddingLeft: spacing.lg, paddingBottom: spacing.xl },
});
