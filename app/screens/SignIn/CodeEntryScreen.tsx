import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  sendSignInCodeMutation,
  signInWithCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { ExitButton } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import { AlertText, Button, Column, HeroPage, Row, spacing, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import { getErrorMessage, showErrorToast } from '@/i18n/errorMessages';
import type { ScreenProps } from '@/navigators/types';
import { showToast } from '@/stores/toast';
import { startSession } from '@/sync/session';

import { CODE_LENGTH, CodeInput } from './CodeInput';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const [code, setCode] = useState('');
  const signIn = useMutation({ ...signInWithCodeMutation(), onSuccess: startSession });
  const resendCode = useMutation({
    ...sendSignInCodeMutation(),
    onSuccess() {
      changeCode('');
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });

  function submitCode(submittedCode: string): void {
    signIn.mutate({ body: { email, code: submittedCode, uiLanguage } });
  }

  function changeCode(newCode: string): void {
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else signIn.reset();
  }

  return (
    <HeroPage
      header={<ExitButton kind="back" />}
      hero={<MascotHero pose="neutral" />}
      footer={
        <Button
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Text role="heading" variant="title" align="center">
        {t('auth.code.title')}
      </Text>
      <Column>
        <Text color="secondary" align="center">
          {t('auth.code.message')}
        </Text>
        <Text weight="semibold" align="center">
          {email}
        </Text>
      </Column>
      <CodeInput code={code} hasError={signIn.isError} onChange={changeCode} />
      {signIn.isError && <AlertText align="center">{getErrorMessage(signIn.error)}</AlertText>}
      <Row wrap justify="center">
        <Text variant="bodySmall" color="secondary">
          {t('auth.code.validity')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('auth.code.resend')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate({ body: { email, uiLanguage } })}
          style={{ paddingHorizontal: spacing.xxs }}
        />
      </Row>
    </HeroPage>
  );
}
