import { noop } from 'es-toolkit';

import type { Plan } from '@/api/generated';

export interface PlanOffer {
  plan: Plan;
  price: number;
  currencyCode: string;
  trialDays: number;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'canceled' | 'refused' | 'offline' };

/** An app store. Its receipts take effect once the server has verified them. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Returns the receipts of the store account's active subscriptions. */
  restore(): Promise<string[]>;
  /** Reports a purchase or renewal. Returns the function that unsubscribes. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}

/** For a build without a store adapter. With no plans, the paywall offers nothing to buy. */
export const noStoreBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => [],
  onEntitlementChange: () => noop,
};
