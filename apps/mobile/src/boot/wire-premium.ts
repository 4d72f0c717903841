import { newId } from '@/core/device/new-id';
import { FailureError } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { premiumLeftMs } from '@/features/account/domain/premium-time';
import { createLocalBilling } from '@/features/premium/data/local-billing';
import { verifyReceipt } from '@/features/premium/data/premium-api';
import { createPurchases } from '@/features/premium/domain/purchases';
import {
  askCommand,
  createTestCheckout,
} from '@/features/premium/domain/test-checkout';

/** A store's own billing takes the place of `createLocalBilling` here. */
export function wirePremium(core: CoreServices, session: Session) {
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
  const purchases = createPurchases({
    billing,
    isOffline,
    signIn: () => session.requireSignIn(strings.premium.signInReason),
    isPremium: () =>
      premiumLeftMs(session.store.getState().account, Date.now()) > 0,
    async verify(receipt) {
      const account = await verifyReceipt(core.api, receipt);
      session.confirm(account);
      return account;
    },
  });
  return { purchases, checkout };
}
