import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StandalonePage } from '@/design-system';
import { useAccountStore } from '@/stores/account';
import { endSession } from '@/sync/session';

import { ErrorState } from './QueryStates';

interface AppErrorPageProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app. Settings is out of reach, so the page has its own sign-out button. */
export function AppErrorPage({ error, onRetry }: AppErrorPageProps): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccountStore((state) => state.user !== null);

  function signOutAndRetry(): void {
    endSession();
    onRetry();
  }

  return (
    <StandalonePage>
      <ErrorState error={error} onRetry={onRetry} />
      {isSignedIn && (
        <Button
          variant="text"
          size="medium"
          label={t('settings.signOut.title')}
          onPress={signOutAndRetry}
        />
      )}
    </StandalonePage>
  );
}
