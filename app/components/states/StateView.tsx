import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Column,
  Entrance,
  type Fill,
  fills,
  Halo,
  Icon,
  type IconData,
  spacing,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';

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

/** Fills a Page with an empty, error, locked or finished state. */
export function StateView({
  pose,
  badge,
  title,
  message,
  children,
  actions,
}: StateViewProps): ReactNode {
  const { colors } = useTheme();
  const diameter = Math.min(280, useWindowDimensions().height * (children ? 0.27 : 0.33));

  return (
    <Entrance style={styles.container}>
      <Column gap="xs" align="center" justify="center" style={styles.message}>
        <Halo diameter={diameter} style={{ width: diameter, height: diameter }}>
          <Mascot pose={pose} size={diameter * 0.82} />
          {badge && (
            <Column
              align="center"
              justify="center"
              style={[
                styles.badge,
                { backgroundColor: fills[badge.fill], borderColor: colors.background },
              ]}
            >
              <ThemeProvider surface={badge.fill}>
                <Icon icon={badge.icon} size={28} />
              </ThemeProvider>
            </Column>
          )}
        </Halo>
        <EmphasizedText role="heading" variant="title" align="center" emphasis={{ color: 'brand' }}>
          {title}
        </EmphasizedText>
        <Text color="secondary" align="center">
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
  message: { flexGrow: 1, paddingHorizontal: spacing.xs },
  badge: {
    position: 'absolute',
    right: '4%',
    bottom: '4%',
    width: 68,
    height: 68,
    borderRadius: 34,
    borderWidth: 6,
  },
});
