import { pick } from 'es-toolkit';
import { getCalendars } from 'expo-localization';

import { getErrorCode } from '@/api/errors';
import {
  createEnrollment,
  type EnrollmentRead,
  getEntitlement,
  getUser,
  listEnrollments,
  updateUser,
  type UserUpdate,
} from '@/api/generated';
import { hasPendingAccountChanges, storeEnrollment, useAccountStore } from '@/stores/account';
import { usePreferencesStore } from '@/stores/preferences';

import { verifyPendingReceipts } from './purchases';

function applyPreferences(profile: UserUpdate): void {
  usePreferencesStore.setState(pick(profile, ['theme', 'uiLanguage']));
}

/** Applies `update` at once, also offline or signed out. The next sync sends it. */
export function updateProfile(update: UserUpdate): void {
  applyPreferences(update);
  const { user, pendingUserUpdate } = useAccountStore.getState();
  if (!user) return;
  useAccountStore.setState({
    user: { ...user, ...update },
    pendingUserUpdate: { ...pendingUserUpdate, ...update },
  });
}

/** Activates an existing enrollment at once, also offline. The next sync sends the switch. */
export function switchCourse(enrollment: EnrollmentRead): void {
  storeEnrollment({ ...enrollment, active: true });
  useAccountStore.setState({ pendingCourseSwitch: pick(enrollment, ['targetLang', 'goal']) });
}

/** Sent apart from other changes, because the server refuses a zone name that it does not know. */
async function pushTimezone(storedTimezone: string, signal: AbortSignal): Promise<void> {
  const timezone = getCalendars()[0].timeZone;
  if (!timezone || timezone === storedTimezone) return;
  await updateUser({ body: { timezone }, signal, throwOnError: false });
}

/** A change that the server refuses is dropped, because it would block every later sync. */
function ignoreInvalidRequest(error: unknown): void {
  if (getErrorCode(error) !== 'invalid_request') throw error;
}

async function pushAccountChanges(signal: AbortSignal): Promise<void> {
  const { pendingUserUpdate, pendingCourseSwitch } = useAccountStore.getState();
  if (pendingUserUpdate)
    await updateUser({ body: pendingUserUpdate, signal }).catch(ignoreInvalidRequest);
  if (pendingCourseSwitch) await createEnrollment({ body: pendingCourseSwitch, signal });
  // A change made during the requests stays pending.
  useAccountStore.setState((state) => ({
    pendingUserUpdate:
      state.pendingUserUpdate === pendingUserUpdate ? null : state.pendingUserUpdate,
    pendingCourseSwitch:
      state.pendingCourseSwitch === pendingCourseSwitch ? null : state.pendingCourseSwitch,
  }));
}

/** Sends pending changes, then replaces the device's copy of the account with the server's. */
export async function syncAccount(signal: AbortSignal): Promise<void> {
  await verifyPendingReceipts(signal);
  await pushAccountChanges(signal);

  const initialState = useAccountStore.getState();
  const [{ data: user }, { data: enrollments }, { data: entitlement }] = await Promise.all([
    getUser({ signal }),
    listEnrollments({ signal }),
    getEntitlement({ signal }),
  ]);
  const isOutdated =
    useAccountStore.getState() !== initialState || hasPendingAccountChanges(initialState);
  if (isOutdated) return syncAccount(signal);

  useAccountStore.setState({ user, enrollments, entitlement });
  applyPreferences(user);
  await pushTimezone(user.timezone, signal);
}
