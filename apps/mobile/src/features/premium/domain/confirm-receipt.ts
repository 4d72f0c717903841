import type { ErrorCode, Receipt } from '@route-distance/contract';
import { failureOf } from '@/core/errors/failure';
import type { PurchaseServices, UnconfirmedPurchases } from './ports';

export type Verdict = 'member' | 'pending' | 'refused' | 'taken';

const VERDICTS: Partial<Record<ErrorCode, Verdict>> = {
  'receipt-pending': 'pending',
  'receipt-refused': 'refused',
  'receipt-taken': 'taken',
};

/** The account that bought this receipt here and still waits for it. */
export function buyerOf({ store }: UnconfirmedPurchases, { receipt }: Receipt) {
  const waiting = store.getState();
  return Object.keys(waiting).find((id) => waiting[id]?.receipt === receipt);
}

/**
 * Shows a receipt to the server, unless it waits for another account. It stops
 * waiting on a final answer.
 */
export async function confirmReceipt(
  { unconfirmed, userId, verify }: PurchaseServices,
  receipt: Receipt,
): Promise<Verdict> {
  const buyerId = buyerOf(unconfirmed, receipt);
  if (buyerId && buyerId !== userId()) return 'taken';
  const verdict = await verify(receipt).then(
    ({ premium }): Verdict => (premium ? 'member' : 'refused'),
    toVerdict,
  );
  if (buyerId && verdict !== 'pending') {
    await unconfirmed.set(buyerId, undefined);
  }
  return verdict;
}

function toVerdict(error: unknown): Verdict {
  const failure = failureOf(error);
  const verdict = failure.kind === 'refused' && VERDICTS[failure.code];
  if (!verdict) throw error;
  return verdict;
}
