import type { EnrollmentRead, UserRead } from '@/api/generated';
import { hasPremiumAccess } from '@/domain/access';
import { useAccountStore } from '@/stores/account';

import { useCurrentTime } from './useCurrentTime';

export function useUser(): UserRead {
  const user = useAccountStore((state) => state.user);
  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}

export function useActiveEnrollment(): EnrollmentRead {
  const enrollment = useAccountStore((state) => state.enrollments.find(({ active }) => active));
  if (!enrollment) throw new Error('useActiveEnrollment requires an enrollment');
  return enrollment;
}

export function useHasPremiumAccess(): boolean {
  return hasPremiumAccess(
    useAccountStore((state) => state.entitlement),
    useCurrentTime(),
  );
}
