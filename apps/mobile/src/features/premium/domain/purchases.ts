import type { Account, Receipt } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { failureOf, FailureError, isRefusal } from '@/core/errors/failure';
import type { Billing } from './billing';

export type Outcome = 'member' | 'declined' | 'nothing' | 'cancelled';

interface PurchaseServices {
  billing: Billing;
  /** Resolves to whether the user is signed in, after asking if need be. */
  signIn(): Promise<boolean>;
  isPremium(): boolean;
  isOffline(): boolean;
  /** Has the server check a receipt, and takes its word on the account. */
  verify(receipt: Receipt): Promise<Account>;
}

export type Purchases = ReturnType<typeof createPurchases>;

/** Buying and restoring. Both reject with a `FailureError`. */
export function createPurchases(services: PurchaseServices) {
  const { billing, signIn, isPremium, isOffline, verify } = services;
  /** A purchase that the server has not answered is never paid for again. */
  const store = createStore<{ unconfirmed?: Receipt }>(() => ({}));

  async function confirm(receipt: Receipt): Promise<Outcome> {
    try {
      return (await verify(receipt)).premium ? 'member' : 'nothing';
    } catch (error) {
      if (failureOf(error).kind !== 'unauthorized') throw error;
      return (await signIn()) ? confirm(receipt) : 'cancelled';
    }
  }

  /** Signing in may show that there is nothing left to do. */
  const whenNeeded = (run: () => Promise<Outcome>) => async () => {
    if (isOffline()) throw new FailureError({ kind: 'offline' });
    if (!(await signIn())) return 'cancelled';
    return isPremium() ? 'member' : run();
  };

  return {
    store,
    getOffer: () => billing.getOffer(),

    buy: whenNeeded(async () => {
      const bought = store.getState().unconfirmed ?? (await billing.purchase());
      if (typeof bought === 'string') return bought;
      try {
        const outcome = await confirm(bought);
        store.setState({
          unconfirmed: outcome === 'cancelled' ? bought : undefined,
        });
        return outcome;
      } catch (error) {
        store.setState({ unconfirmed: isSpent(error) ? undefined : bought });
        throw error;
      }
    }),

    restore: whenNeeded(async () => {
      let taken: unknown;
      for (const receipt of await billing.restore()) {
        const outcome = await confirm(receipt).catch((error) => {
          if (!isSpent(error)) throw error;
          if (isRefusal(failureOf(error), 'receipt-taken')) taken = error;
          return 'nothing' as const;
        });
        if (outcome === 'member') store.setState({ unconfirmed: undefined });
        if (outcome !== 'nothing') return outcome;
      }
      if (taken) throw taken;
      return 'nothing';
    }),
  };
}

/** Whether the server's refusal of a receipt is final. */
function isSpent(error: unknown): boolean {
  const failure = failureOf(error);
  return (
    isRefusal(failure, 'receipt-refused') || isRefusal(failure, 'receipt-taken')
  );
}
