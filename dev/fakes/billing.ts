import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/errors';
import type { Plan } from '@/api/generated';
import { type Billing, noStoreBilling } from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { useAccountStore } from '@/stores/account';

const TRIAL_DAYS = 7;
const RECEIPT_KEY = 'fakeReceipt';

/** Read by FakePurchaseVerifier in server/dev. */
function createReceipt(plan: Plan): string {
  const isTrial = !useAccountStore.getState().entitlement?.trialUsed;
  const expiresAt = isTrial
    ? addDays(Date.now(), TRIAL_DAYS)
    : addMonths(Date.now(), plan === 'yearly' ? 12 : 1);
  return JSON.stringify({ store: 'fake', transactionId: randomUUID(), plan, isTrial, expiresAt });
}

/**
 * `outcome` is "canceled", "refused", "offline", or "unavailable" for a build without a store.
 * With anything else, a purchase succeeds.
 */
export function createFakeBilling(
  storage: KeyValueStorage,
  outcome = process.env.EXPO_PUBLIC_FAKE_BILLING,
): Billing {
  if (outcome === 'unavailable') return noStoreBilling;

  const listeners = new Set<(receipt: string) => void>();
  return {
    getPlans: async () => [
      { plan: 'yearly', price: 59.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
      { plan: 'monthly', price: 11.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
    ],

    async purchase(plan) {
      if (outcome === 'canceled' || outcome === 'refused' || outcome === 'offline')
        return { status: outcome };
      const receipt = createReceipt(plan);
      await storage.setItem(RECEIPT_KEY, receipt);
      for (const listener of listeners) listener(receipt);
      return { status: 'purchased', receipt };
    },

    async restore() {
      if (outcome === 'offline') throw new ApiError('offline');
      const receipt = await storage.getItem(RECEIPT_KEY);
      return receipt ? [receipt] : [];
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
