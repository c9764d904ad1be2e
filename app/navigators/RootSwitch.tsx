import type { ReactNode } from 'react';

import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useBackgroundDownloads } from '@/hooks/useDownloads';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { useAccountStore } from '@/stores/account';
import { useSessionStore } from '@/stores/session';

import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function SignedInApp(): ReactNode {
  useBackgroundSync();
  useBackgroundDownloads();
  return <SignedInNavigator />;
}

export function RootSwitch(): ReactNode {
  useReminderSchedule();
  const hasToken = useSessionStore((state) => state.token !== null);
  // The iOS keychain outlives an uninstall, so a token alone does not mean signed in.
  const userId = useAccountStore((state) => (hasToken ? state.user?.id : undefined));
  return (
    <NavigationRoot key={userId}>
      {userId ? <SignedInApp /> : <SignedOutNavigator />}
    </NavigationRoot>
  );
}
