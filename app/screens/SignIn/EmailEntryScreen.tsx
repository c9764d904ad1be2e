import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { sendSignInCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ExitButton } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import { Button, Column, HeroPage, Text, TextField } from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { ScreenProps } from '@/navigators/types';

export function EmailEntryScreen({ navigation }: ScreenProps<'EmailEntry'>): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const isShortWindow = useIsShortWindow();
  const [inputText, setInputText] = useState('');
  const email = inputText.trim();
  const sendCode = useMutation({
    ...sendSignInCodeMutation(),
    onSuccess: (_, { body }) => navigation.navigate('CodeEntry', { email: body.email }),
    // On a small phone, the keyboard covers the field's error.
    onError: () => Keyboard.dismiss(),
  });

  function submitEmail(): void {
    if (email && !sendCode.isPending) sendCode.mutate({ body: { email, uiLanguage } });
  }

  function getFieldError(): string | undefined {
    if (!sendCode.error || sendCode.variables?.body.email !== email) return undefined;
    return getErrorCode(sendCode.error) === 'invalid_request'
      ? t('auth.email.invalid')
      : getErrorMessage(sendCode.error);
  }

  return (
    <HeroPage
      header={<ExitButton kind="back" />}
      hero={!isShortWindow && <MascotHero pose="neutral" />}
      footer={
        <Button
          label={t('auth.email.sendCode')}
          disabled={!email}
          isLoading={sendCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {t('auth.email.title')}
        </Text>
        <Text color="secondary" align="center">
          {t('auth.email.message')}
        </Text>
      </Column>
      <TextField
        autoFocus
        label={t('auth.email.label')}
        error={getFieldError()}
        value={inputText}
        onChangeText={setInputText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </HeroPage>
  );
}
