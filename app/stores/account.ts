import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type {
  EnrollmentCreate,
  EnrollmentRead,
  EntitlementRead,
  UserRead,
  UserUpdate,
} from '@/api/generated';

import { getPersistOptions } from './persistence';

/** The device's copy of the account, so that the app opens offline. `sync/account` maintains it. */
interface AccountState {
  user: UserRead | null;
  enrollments: EnrollmentRead[];
  entitlement: EntitlementRead | null;
  /** Changes that are applied above and not yet sent to the server. */
  pendingUserUpdate: UserUpdate | null;
  pendingCourseSwitch: EnrollmentCreate | null;
  /** Store receipts that the server has not yet accepted or refused. */
  pendingReceipts: string[];
}

export const useAccountStore = create<AccountState>()(
  persist(
    (): AccountState => ({
      user: null,
      enrollments: [],
      entitlement: null,
      pendingUserUpdate: null,
      pendingCourseSwitch: null,
      pendingReceipts: [],
    }),
    getPersistOptions('account'),
  ),
);

export function hasPendingAccountChanges(state: AccountState): boolean {
  return Boolean(state.pendingUserUpdate ?? state.pendingCourseSwitch ?? state.pendingReceipts[0]);
}

/** Adds or replaces `enrollment`. An active one deactivates the others. */
export function storeEnrollment(enrollment: EnrollmentRead): void {
  const enrollments = useAccountStore
    .getState()
    .enrollments.map((existing) =>
      existing.id === enrollment.id
        ? enrollment
        : { ...existing, active: existing.active && !enrollment.active },
    );
  useAccountStore.setState({
    enrollments: enrollments.includes(enrollment) ? enrollments : [...enrollments, enrollment],
  });
}
