import type { Account } from '@route-distance/contract';
import { newId } from '@/core/device/new-id';
import { onReturn } from '@/core/device/on-return';
import { FailureError } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { premiumLeftMs } from '@/features/account/domain/premium-time';
import { createLocalBilling } from '@/features/premium/data/local-billing';
import {
  fetchMembership,
  verifyReceipt,
} from '@/features/premium/data/premium-api';
import { openUnconfirmedPurchases } from '@/features/premium/data/unconfirmed-purchases';
import { createPurchases } from '@/features/premium/domain/purchases';
import { createRenewalWatch } from '@/features/premium/domain/renewal-watch';
import {
  askCommand,
  createTestCheckout,
} from '@/features/premium/domain/test-checkout';

/** A store's own billing takes the place of `createLocalBilling` here. */
export async function wirePremium(core: CoreServices, session: Session) {
  const isOffline = () => core.connection.getState().offline;
  const checkout = createTestCheckout();
  const billing = createLocalBilling({
    records: core.records,
    askCommand: () => askCommand(checkout),
    newId,
    async isAccepted() {
      const { config } = core.serverConfig.getState();
      if (config) return config.localMode;
      throw new FailureError({ kind: isOffline() ? 'offline' : 'unreachable' });
    },
  });

  const unconfirmed = await openUnconfirmedPurchases(core.records);
  session.onAccountDeleted(
    (userId) => unconfirmed.set(userId, undefined),
    async () => {
      const waiting = unconfirmed.store.getState();
      return Object.keys(waiting).filter((userId) => waiting[userId]);
    },
  );

  const account = () => session.store.getState().account;
  function confirm(latest: Account) {
    session.confirm(latest);
    return latest;
  }
  const purchases = createPurchases({
    billing,
    unconfirmed,
    isOffline,
    signIn: () => session.requireSignIn(strings.premium.signInReason),
    userId: () => account()?.userId,
    fetchAccount: () => fetchMembership(core.api).then(confirm),
    verify: (receipt) => verifyReceipt(core.api, receipt).then(confirm),
  });
  const watchRenewal = createRenewalWatch({
    leftMs: () =>
      account()?.premium ? premiumLeftMs(account(), Date.now()) : undefined,
    refresh: session.refresh,
  });

  function catchUp() {
    watchRenewal();
    void purchases.catchUp();
  }
  onReturn(core.connection, catchUp);
  session.store.subscribe((now, before) =>
    now.account?.userId === before.account?.userId ? watchRenewal() : catchUp(),
  );
  catchUp();
  return { purchases, checkout };
}
