import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorCode, getErrorCode } from '@/api/errors';
import {
  sendSignInCodeMutation,
  signInWithCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { ExitButton } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import { AlertText, Button, Column, HeroPage, Row, spacing, Span, Text } from '@/design-system';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { getErrorMessage, showErrorToast } from '@/i18n/errorMessages';
import type { ScreenProps } from '@/navigators/types';
import { showToast } from '@/stores/toast';
import { startSession } from '@/sync/session';

import { CODE_LENGTH, CodeInput } from './CodeInput';

const UNUSABLE_CODE_ERRORS: ErrorCode[] = ['code_expired', 'code_locked'];

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const isShortWindow = useIsShortWindow();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    ...signInWithCodeMutation(),
    onSuccess: startSession,
    onError(error) {
      if (getErrorCode(error) === 'invalid_code') setCode('');
    },
  });
  const resendCode = useMutation({
    ...sendSignInCodeMutation(),
    onSuccess() {
      setCode('');
      signIn.reset();
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });
  const needsNewCode = signIn.isError && UNUSABLE_CODE_ERRORS.includes(getErrorCode(signIn.error));

  function submitCode(submittedCode: string): void {
    signIn.mutate({ body: { email, code: submittedCode, uiLanguage } });
  }

  function changeCode(newCode: string): void {
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else signIn.reset();
  }

  const resendButtonProps = {
    label: t('auth.code.resend'),
    isLoading: resendCode.isPending,
    onPress: () => resendCode.mutate({ body: { email, uiLanguage } }),
  };
  const footer = needsNewCode ? (
    <Button {...resendButtonProps} />
  ) : (
    <Button
      label={t('common.continue')}
      disabled={code.length < CODE_LENGTH}
      isLoading={signIn.isPending}
      onPress={() => submitCode(code)}
    />
  );
  return (
    <HeroPage
      gap="sm"
      header={<ExitButton kind="back" />}
      hero={!isShortWindow && <MascotHero pose="neutral" />}
      footer={footer}
    >
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {t('auth.code.title')}
        </Text>
        {/* Below the input, the keyboard would cover the error on a small phone. */}
        {signIn.isError ? (
          <AlertText variant="body" align="center">
            {getErrorMessage(signIn.error)}
          </AlertText>
        ) : (
          <Text color="secondary" align="center">
            {t('auth.code.message')}
            {'\n'}
            <Span color="text" weight="semibold">
              {email}
            </Span>
          </Text>
        )}
      </Column>
      <Column gap="xxs">
        <CodeInput code={code} hasError={signIn.isError} onChange={changeCode} />
        {!needsNewCode && (
          <Row wrap justify="center">
            <Text variant="bodySmall" color="secondary">
              {t('auth.code.validity')}
            </Text>
            <Button
              variant="text"
              size="small"
              style={{ paddingHorizontal: spacing.xxs }}
              {...resendButtonProps}
            />
          </Row>
        )}
      </Column>
    </HeroPage>
  );
}
