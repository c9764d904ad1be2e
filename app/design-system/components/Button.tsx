import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type Fill, fills } from '../primitives/palette';
import { MIN_TOUCH_SIZE, radii, spacing } from '../primitives/scales';
import type { Surface, TextColor } from '../semantic/colors';
import { ThemeProvider, useTheme } from '../semantic/theme';

const HEIGHTS = { large: 56, medium: 48, small: 40 };

/** `brand` is the primary button, of which a screen has one. */
type ButtonVariant = Fill | 'secondary' | 'inverse' | 'text';

interface ButtonColors {
  backgroundColor: string;
  surface: Surface;
  contentColor: TextColor;
}

function useButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const { colors, surface } = useTheme();
  if (variant === 'text') {
    return {
      backgroundColor: 'transparent',
      surface,
      contentColor: isDisabled ? 'secondary' : 'brand',
    };
  }
  if (isDisabled) return { backgroundColor: colors.track, surface, contentColor: 'secondary' };
  if (variant === 'secondary')
    return { backgroundColor: colors.raised, surface, contentColor: 'text' };
  if (variant === 'inverse')
    return { backgroundColor: colors.text, surface, contentColor: 'inverseText' };
  return { backgroundColor: fills[variant], surface: variant, contentColor: 'text' };
}

function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}

export function Spinner({ color = 'text' }: { color?: TextColor }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}

interface BaseButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  size?: keyof typeof HEIGHTS;
  icon?: IconData;
  trailingIcon?: IconData;
}

export function Button({
  label,
  variant = 'brand',
  size = 'large',
  icon,
  trailingIcon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { backgroundColor, surface, contentColor } = useButtonColors(variant, Boolean(disabled));
  const isSmall = size === 'small';
  const iconSize = isSmall ? 16 : 20;
  const sizeStyle = {
    minHeight: HEIGHTS[size],
    paddingHorizontal: size === 'large' ? spacing.lg : spacing.md,
  };
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(HEIGHTS[size])}
      style={[styles.button, sizeStyle, { backgroundColor }, style]}
      {...props}
    >
      <ThemeProvider surface={surface}>
        {isLoading ? (
          <Spinner color={contentColor} />
        ) : (
          icon && <Icon icon={icon} size={iconSize} color={contentColor} />
        )}
        <Text
          variant={isSmall ? 'bodySmall' : 'body'}
          weight={isSmall ? 'semibold' : 'bold'}
          color={contentColor}
          align="center"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={contentColor} />}
      </ThemeProvider>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconData;
  size?: number;
}

/** A round button whose `label` is only read by screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'secondary',
  size = MIN_TOUCH_SIZE,
  isLoading,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { backgroundColor, surface, contentColor } = useButtonColors(variant, Boolean(disabled));
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
      {...props}
    >
      <ThemeProvider surface={surface}>
        {isLoading ? (
          <Spinner color={contentColor} />
        ) : (
          <Icon icon={icon} size={Math.round(size * 0.48)} color={contentColor} />
        )}
      </ThemeProvider>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.panel,
  },
});
