import { union, without } from 'es-toolkit';

import { type ErrorCode, getErrorCode } from '@/api/errors';
import { createPurchase } from '@/api/generated';
import { useAccountStore } from '@/stores/account';

const REFUSAL_CODES: ErrorCode[] = [
  'invalid_receipt',
  'receipt_already_used',
  'trial_already_used',
];

/** A queued receipt survives a restart, so a purchase takes effect even if the API was down. */
export function queueReceipt(receipt: string): void {
  useAccountStore.setState(({ pendingReceipts }) => ({
    pendingReceipts: union(pendingReceipts, [receipt]),
  }));
}

function dequeueReceipt(receipt: string): void {
  useAccountStore.setState(({ pendingReceipts }) => ({
    pendingReceipts: without(pendingReceipts, receipt),
  }));
}

function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorCode(error));
}

/** Stores the resulting entitlement. The receipt stays queued until the server has decided. */
export async function verifyReceipt(receipt: string, signal?: AbortSignal): Promise<void> {
  queueReceipt(receipt);
  try {
    const { data: entitlement } = await createPurchase({ body: { receipt }, signal });
    if (entitlement.userId === useAccountStore.getState().user?.id)
      useAccountStore.setState({ entitlement });
    dequeueReceipt(receipt);
  } catch (error) {
    if (isRefusal(error)) dequeueReceipt(receipt);
    throw error;
  }
}

export async function verifyPendingReceipts(signal: AbortSignal): Promise<void> {
  for (const receipt of useAccountStore.getState().pendingReceipts) {
    await verifyReceipt(receipt, signal).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }
}
