import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { fills } from '../primitives/palette';
import { MIN_TOUCH_SIZE, radii, spacing } from '../primitives/scales';
import { ThemeProvider, useTheme } from '../semantic/theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, surface } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.raised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: fills.brand }]}
          >
            <ThemeProvider surface={isSelected ? 'brand' : surface}>
              <Text
                variant="bodySmall"
                weight="bold"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </ThemeProvider>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xxs, borderRadius: radii.panel },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.panel,
  },
});
