import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { AlertText } from './AlertText';
import { Column } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';
import { radii, spacing } from '../primitives/scales';
import { fontFamilies, typography } from '../primitives/typography';
import { useTheme } from '../semantic/theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.progress : colors.outline;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <Column gap="xs">
      <Text variant="bodySmall" weight="semibold" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.raised, borderColor },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error !== undefined && <AlertText>{error}</AlertText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.option,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
});
