import { FailureError } from '@/core/errors/failure';
import { retryAfterSignIn } from '@/core/errors/retry-after-sign-in';
import { buyerOf, confirmReceipt, type Verdict } from './confirm-receipt';
import type { PurchaseServices } from './ports';

export type Outcome = Verdict | 'declined' | 'nothing' | 'cancelled';

export type Purchases = ReturnType<typeof createPurchases>;

/** Buying and restoring. Both reject with a `FailureError`. */
export function createPurchases(services: PurchaseServices) {
  const { billing, unconfirmed, signIn, userId } = services;
  const waitingFor = (id = '') => unconfirmed.store.getState()[id];

  /** Asks the server, then the store, for premium that is already paid for. */
  async function findPaid(): Promise<Outcome> {
    if ((await services.fetchAccount()).premium) return 'member';
    let found: Outcome = 'nothing';
    for (const receipt of await billing.restore()) {
      const verdict = await confirmReceipt(services, receipt);
      if (verdict === 'member' || verdict === 'pending') return verdict;
      if (verdict === 'taken') found = verdict;
    }
    return found;
  }

  async function buyUnlessPaid(buyerId: string): Promise<Outcome> {
    const paid = await findPaid();
    if (paid === 'member' || paid === 'pending') return paid;
    const bought = await billing.purchase(buyerId);
    if (typeof bought === 'string') return bought;
    // A store may hand back the subscription that it already sold.
    if (!buyerOf(unconfirmed, bought)) await unconfirmed.set(buyerId, bought);
    if (!userId()) throw new FailureError({ kind: 'unauthorized' });
    return confirmReceipt(services, bought);
  }

  /** A purchase that waits to be confirmed takes the place of any action. */
  async function act(action: (buyerId: string) => Promise<Outcome>) {
    if (services.isOffline()) throw new FailureError({ kind: 'offline' });
    const buyerId = (await signIn()) && userId();
    if (!buyerId) return 'cancelled';
    return retryAfterSignIn(
      async () => (await signIn()) && userId() === buyerId,
      () => {
        const waiting = waitingFor(buyerId);
        return waiting ? confirmReceipt(services, waiting) : action(buyerId);
      },
    );
  }

  /** A second tap joins the first. */
  let running: Promise<Outcome> | undefined;
  const alone = (action: Parameters<typeof act>[0]) => () =>
    (running ??= act(action).finally(() => (running = undefined)));

  return {
    unconfirmed: unconfirmed.store,
    getOffer: () => billing.getOffer(),
    buy: alone(buyUnlessPaid),
    restore: alone(findPaid),

    /** Sends the signed-in account's unconfirmed purchase. Never rejects. */
    async catchUp(): Promise<void> {
      const waiting = !running && waitingFor(userId());
      if (waiting) await confirmReceipt(services, waiting).catch(() => {});
    },
  };
}
