import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Level } from '@/api/generated';
import {
  fills,
  Icon,
  type IconData,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  Text,
  type TextColor,
  ThemeProvider,
  useTheme,
} from '@/design-system';

interface LevelPillProps {
  level: Level;
  isSelected: boolean;
  icon?: IconData;
  color?: TextColor;
}

/** One of six pills that share a row equally. */
export function LevelPill({ level, isSelected, icon, color }: LevelPillProps): ReactNode {
  const { colors, surface } = useTheme();
  const backgroundColor = isSelected ? fills.brand : colors.raised;
  return (
    <Row flex={1} justify="center" style={[styles.pill, { backgroundColor }]}>
      <ThemeProvider surface={isSelected ? 'brand' : surface}>
        {icon && <Icon icon={icon} size={12} color={color} />}
        <Text variant="bodySmall" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
          {level}
        </Text>
      </ThemeProvider>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: MIN_TOUCH_SIZE, gap: 2, borderRadius: radii.panel },
});
