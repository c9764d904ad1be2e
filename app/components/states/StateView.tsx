import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  Entrance,
  type Fill,
  fills,
  FlexibleArtwork,
  Halo,
  Icon,
  type IconData,
  radii,
  spacing,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { EmphasizedText } from '../EmphasizedText';
import { Mascot, type MascotPose } from '../Mascot';

interface StateViewProps {
  pose: MascotPose;
  badge?: { icon: IconData; fill: Fill };
  /** A part between ** markers takes the brand color. */
  title: string;
  message: string;
  children?: ReactNode;
  actions?: ReactNode;
}

function StateArtwork({
  pose,
  badge,
  diameter,
}: Pick<StateViewProps, 'pose' | 'badge'> & { diameter: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Halo diameter={diameter} style={{ width: diameter, height: diameter }}>
      <Mascot pose={pose} size={diameter * 0.82} />
      {badge && (
        <Column
          style={[
            styles.badge,
            { backgroundColor: fills[badge.fill], borderColor: colors.background },
          ]}
        >
          <ThemeProvider surface={badge.fill}>
            <Icon icon={badge.icon} size={Math.round(diameter * 0.13)} />
          </ThemeProvider>
        </Column>
      )}
    </Halo>
  );
}

/** Fills a Page with an empty, error, locked or finished state. */
export function StateView({
  pose,
  badge,
  title,
  message,
  children,
  actions,
}: StateViewProps): ReactNode {
  const maxDiameter = useIsShortWindow() ? 220 : 280;
  return (
    <Entrance style={styles.container}>
      <Column gap="xs" align="center" justify="center" style={styles.content}>
        <FlexibleArtwork minHeight={104} maxHeight={maxDiameter}>
          {(diameter) => <StateArtwork pose={pose} badge={badge} diameter={diameter} />}
        </FlexibleArtwork>
        <EmphasizedText role="heading" variant="title" align="center" emphasis={{ color: 'brand' }}>
          {title}
        </EmphasizedText>
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children}
      {actions && <Column gap="xxs">{actions}</Column>}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.lg },
  message: { maxWidth: 320 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  badge: {
    position: 'absolute',
    right: '4%',
    bottom: '4%',
    padding: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: spacing.xxs,
  },
});
