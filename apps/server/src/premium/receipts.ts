import type { Receipt } from '@route-distance/contract';
import type { Backend } from '../backend';
import { recordPurchase } from './purchases';
import { refuseStore } from './store';

/**
 * Reads a receipt, stores what its store says, and only then acknowledges it.
 * An acknowledgement that fails is made up for by `settlePurchases`.
 */
export async function redeemReceipt(
  { db, stores, log }: Backend,
  shown: Receipt & { accountId: string },
  signal: AbortSignal,
) {
  const read = stores[shown.store];
  if (!read) throw refuseStore(shown.store);
  const purchase = await read(shown.receipt, signal);
  const standing = await recordPurchase(db, shown.store, purchase, shown);
  if (standing.ownerId) {
    await purchase.acknowledge?.().catch(({ message }: Error) => {
      log(`A purchase is kept to be acknowledged later: ${message}`);
    });
  }
  return { ...standing, isPending: purchase.isPending };
}
