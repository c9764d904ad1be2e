import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/design-system';

const MAX_ANSWER_LENGTH = 200;

interface TypedAnswerFieldProps extends Partial<ComponentProps<typeof TextField>> {
  onSubmit?: () => void;
}

/** A field without the keyboard's corrections, which would give away or spoil the answer. */
export function TypedAnswerField({ label, onSubmit, ...props }: TypedAnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t('questions.yourAnswer')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={MAX_ANSWER_LENGTH}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={() => onSubmit?.()}
      {...props}
    />
  );
}
