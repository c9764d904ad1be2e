import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { fills, getTint } from '../primitives/palette';
import { radii, spacing } from '../primitives/scales';
import { ThemeProvider, useTheme } from '../semantic/theme';

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect';

const STATE_STYLES = {
  selected: { fill: 'brand', borderColor: 'progress', icon: checkmarkIcon },
  correct: { fill: 'success', borderColor: 'success', icon: checkmarkIcon },
  incorrect: { fill: 'danger', borderColor: 'danger', icon: dismissIcon },
} as const;

interface OptionCardProps extends TouchableProps {
  state: OptionState;
}

/** A selectable container. Its role is `radio` unless the caller passes another. */
export function OptionCard({ state, style, ...props }: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const stateStyle =
    state === 'idle'
      ? { backgroundColor: colors.raised, borderColor: 'transparent' }
      : {
          backgroundColor: getTint(STATE_STYLES[state].fill),
          borderColor: colors[STATE_STYLES[state].borderColor],
        };
  return (
    <Touchable
      role="radio"
      aria-checked={state !== 'idle'}
      style={[styles.card, stateStyle, style]}
      {...props}
    />
  );
}

export function OptionIndicator({ state }: { state: OptionState }): ReactNode {
  const { colors } = useTheme();
  if (state === 'idle')
    return <View style={[styles.indicator, { borderWidth: 2, borderColor: colors.outline }]} />;

  const { fill, icon } = STATE_STYLES[state];
  return (
    <View style={[styles.indicator, { backgroundColor: fills[fill] }]}>
      <ThemeProvider surface={fill}>
        <Icon icon={icon} size={14} />
      </ThemeProvider>
    </View>
  );
}

interface OptionRowProps extends Omit<OptionCardProps, 'children'> {
  label: string;
  description?: string;
  trailing?: ReactNode;
}

export function OptionRow({
  label,
  description,
  trailing,
  style,
  ...props
}: OptionRowProps): ReactNode {
  return (
    <OptionCard style={[styles.row, style]} {...props}>
      <OptionIndicator state={props.state} />
      <Column flex={1}>
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 56, padding: spacing.sm, borderWidth: 2, borderRadius: radii.option },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
