import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  fills,
  fontFamilies,
  MAX_FONT_SCALE,
  Row,
  spacing,
  typography,
  useTheme,
} from '@/design-system';

const MAX_MESSAGE_LENGTH = 1000;
const BAR_HEIGHT = 62;

interface InputBarProps {
  isRecording?: boolean;
  children: ReactNode;
}

/** The outlined capsule around a `MessageInput` and its buttons. */
export function InputBar({ isRecording, children }: InputBarProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isRecording ? fills.danger : colors.track;
  return (
    <Row gap="xs" style={[styles.bar, { borderColor }]}>
      {children}
    </Row>
  );
}

export function MessageInput(props: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      multiline
      aria-label={t('tutor.input.label')}
      // The keyboard's dictionary is usually not that of the target language.
      autoCorrect={false}
      enterKeyHint="send"
      submitBehavior="submit"
      keyboardAppearance={scheme}
      maxLength={MAX_MESSAGE_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      numberOfLines={props.value ? undefined : 1}
      style={[styles.input, { color: colors.text }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: BAR_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderWidth: 1.5,
    borderRadius: BAR_HEIGHT / 2,
  },
  input: {
    flex: 1,
    maxHeight: 112,
    paddingVertical: spacing.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
});
