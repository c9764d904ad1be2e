import { differenceInDays } from 'date-fns/differenceInDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { jwtDecode } from 'jwt-decode';

import { renewSession, type SessionRead } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { Services } from '@/services/types';
import { useAccountStore } from '@/stores/account';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { updateProfile } from './account';

const TOKEN_RENEWAL_AGE_DAYS = 1;

export function startSession({ token, user }: SessionRead): void {
  queryClient.clear();
  useAccountStore.setState({ ...useAccountStore.getInitialState(), user });
  // A language picked on the welcome screen replaces the account's. The device's default does not.
  const { uiLanguage } = usePreferencesStore.getState();
  if (uiLanguage !== usePreferencesStore.getInitialState().uiLanguage)
    updateProfile({ uiLanguage });
  useSessionStore.setState({ token });
}

/** The account's database stays, so unsynced records upload when the same account signs in again. */
export function endSession(): void {
  useSessionStore.setState({ token: null });
  useAccountStore.setState(useAccountStore.getInitialState());
}

/** Signs out and removes everything that a deleted account stored on this device. */
export async function eraseAccount(services: Services, database: LocalDatabase): Promise<void> {
  endSession();
  await database.delete();
  await services.files.deleteDirectory(database.userId);
}

export async function renewTokenIfDue(signal: AbortSignal): Promise<void> {
  const { token } = useSessionStore.getState();
  if (!token) return;
  const issuedAt = fromUnixTime(jwtDecode(token).iat ?? 0);
  if (differenceInDays(Date.now(), issuedAt) < TOKEN_RENEWAL_AGE_DAYS) return;

  const { data: session } = await renewSession({ signal });
  useSessionStore.setState({ token: session.token });
}
