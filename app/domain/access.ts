import { addHours } from 'date-fns/addHours';

import type { EntitlementRead, Level } from '@/api/generated';

const OFFLINE_GRACE_HOURS = 3 * 24;

/** The server reports an expired entitlement as free, so the grace period only applies offline. */
export function hasPremiumAccess(entitlement: EntitlementRead | null, now: Date): boolean {
  if (!entitlement?.expiresAt || entitlement.tier === 'free') return false;
  return now < addHours(entitlement.expiresAt, OFFLINE_GRACE_HOURS);
}

/** CEFR levels sort alphabetically. */
export function isModuleFree(
  module: { level: Level; order: number },
  enrollmentLevel: Level,
): boolean {
  return module.order === 1 && module.level <= enrollmentLevel;
}
