import googleIcon from '@iconify-icons/logos/google-icon';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithGoogle } from '@/api/generated';
import { Button } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import { showErrorToast } from '@/i18n/errorMessages';
import type { GoogleSignIn } from '@/services/googleSignIn';
import { startSession } from '@/sync/session';

export function GoogleButton({ googleSignIn }: { googleSignIn: GoogleSignIn }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const signIn = useMutation({
    async mutationFn() {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) startSession((await signInWithGoogle({ body: { idToken, uiLanguage } })).data);
    },
    onError: showErrorToast,
  });

  return (
    <Button
      variant="secondary"
      icon={googleIcon}
      label={t('auth.welcome.continueWithGoogle')}
      isLoading={signIn.isPending}
      onPress={() => signIn.mutate()}
    />
  );
}
