import { useMutation } from '@tanstack/react-query';

import type { Plan } from '@/api/generated';
import type { Billing, PurchaseResult } from '@/services/billing';
import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';
import { verifyReceipt } from '@/sync/purchases';

type CheckoutOutcome = PurchaseResult['status'] | 'nothingToRestore';

export interface Checkout {
  /** The result of the last purchase or restore. */
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
}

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
  const { data, error, isPending, variables, mutate } = useMutation({
    mutationFn: (action: Plan | 'restore') =>
      action === 'restore' ? restorePurchases(billing) : purchasePlan(billing, action),
  });
  return {
    outcome: data,
    error,
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    startPurchase: mutate,
    startRestore: () => mutate('restore'),
  };
}
