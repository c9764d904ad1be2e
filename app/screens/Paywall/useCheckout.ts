import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Plan } from '@/api/generated';
import type { Billing, PurchaseResult } from '@/services/billing';
import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';
import { verifyReceipt } from '@/sync/purchases';

type CheckoutOutcome = PurchaseResult['status'] | 'nothingToRestore';

export type Checkout = UseMutationResult<CheckoutOutcome, Error, Plan | 'restore'>;

async function purchasePlan(billing: Billing, plan: Plan): Promise<CheckoutOutcome> {
  const result = await billing.purchase(plan);
  if (result.status === 'purchased') await verifyReceipt(result.receipt);
  return result.status;
}

async function restorePurchases(billing: Billing): Promise<CheckoutOutcome> {
  for (const receipt of await billing.restore()) await verifyReceipt(receipt);
  return useAccountStore.getState().entitlement?.tier === 'free' ? 'nothingToRestore' : 'purchased';
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  return useMutation({
    mutationFn: (action) =>
      action === 'restore' ? restorePurchases(billing) : purchasePlan(billing, action),
  });
}
