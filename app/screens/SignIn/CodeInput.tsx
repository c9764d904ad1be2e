import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, Row, Text, useTheme } from '@/design-system';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();

  function getBorderColor(index: number): string {
    if (hasError) return colors.danger;
    return index === code.length ? colors.progress : colors.hairline;
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Paste and autofill append to the digits that are already there.
    const isWholeCodeAppended = digits.length === code.length + CODE_LENGTH;
    onChange(isWholeCodeAppended ? digits.slice(code.length) : digits.slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <Row gap="xs" aria-hidden>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.raised, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title" weight="bold">
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.option,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
});
