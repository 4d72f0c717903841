import type { Account } from '@route-distance/contract';
import { newId } from '@/core/device/new-id';
import { FailureError } from '@/core/errors/failure';
import { isOffline } from '@/core/http/online';
import { strings } from '@/core/strings';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { fetchAccount } from '@/features/account/data/account-api';
import { createLocalBilling } from '@/features/premium/data/local-billing';
import { verifyReceipt } from '@/features/premium/data/premium-api';
import { openUnconfirmedPurchases } from '@/features/premium/data/unconfirmed-purchases';
import { createPurchases } from '@/features/premium/domain/purchases';
import {
  askCommand,
  createTestCheckout,
} from '@/features/premium/domain/test-checkout';

/** A store's own billing takes the place of `createLocalBilling` here. */
export async function wirePremium(core: CoreServices, session: Session) {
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

  function confirm(latest: Account) {
    session.confirm(latest);
    return latest;
  }
  const purchases = createPurchases({
    billing,
    unconfirmed,
    isOffline,
    signIn: () => session.requireSignIn(strings.premium.signInReason),
    userId: session.userId,
    fetchAccount: () => fetchAccount(core.api).then(confirm),
    verify: (receipt) => verifyReceipt(core.api, receipt).then(confirm),
  });
  session.store.subscribe(({ account }, before) => {
    if (account?.userId !== before.account?.userId) void purchases.catchUp();
  });
  return { purchases, checkout };
}
