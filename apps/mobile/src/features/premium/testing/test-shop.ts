import { FailureError } from '@/core/errors/failure';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { openUnconfirmedPurchases } from '../data/unconfirmed-purchases';
import { createPurchases } from '../domain/purchases';

export const failure = (kind, code?) => new FailureError({ kind, code });
export const receipt = (id) => ({ store: 'local', receipt: id });

/**
 * One device, with a store that names no buyer and a server that gives a
 * receipt to whoever shows it first. `faults` are thrown by the next
 * verifications, and `signIns` answers the next prompts.
 */
export async function openShop(state = {}) {
  const items = new Map();
  const shop = {
    userId: 'ann',
    offline: false,
    storeRemembers: true,
    /** Who paid, in order; a receipt is the index of its payment. */
    payers: [],
    /** Each receipt's account on the server, or `expired`. */
    owners: {},
    faults: [],
    signIns: [],
    checkout: async () => undefined,
    reachServer: async () => {},
    ...state,
  };
  const account = () => ({
    premium: Object.values(shop.owners).includes(shop.userId),
  });
  const services = {
    billing: {
      purchase: async (userId) =>
        (await shop.checkout()) ??
        receipt(String(shop.payers.push(userId) - 1)),
      restore: async () =>
        shop.storeRemembers
          ? Object.keys(shop.payers).reverse().map(receipt)
          : [],
    },
    signIn: async () => Boolean((shop.userId ??= shop.signIns.shift())),
    userId: () => shop.userId,
    isOffline: () => shop.offline,
    fetchAccount: () => shop.reachServer().then(account),
    async verify({ receipt: id }) {
      const fault = shop.faults.shift();
      if (fault?.failure.kind === 'unauthorized') shop.userId = undefined;
      if (fault) throw fault;
      const owner = (shop.owners[id] ??= shop.userId);
      if (owner === 'expired') throw failure('refused', 'receipt-refused');
      if (owner !== shop.userId) throw failure('refused', 'receipt-taken');
      return account();
    },
  };
  async function restart() {
    const { records, disk } = memoryRecords(items);
    const unconfirmed = await openUnconfirmedPurchases(records);
    const purchases = createPurchases({ ...services, unconfirmed });
    return Object.assign(shop, purchases, { disk, restart });
  }
  return restart();
}
