import { receiptSchema } from '@route-distance/contract';
import { z } from 'zod';
import { bearerToken, requireAccount } from '../accounts/require-account';
import { findAccount } from '../accounts/sessions';
import { startRepeatingJob } from '../repeating-job';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { Refusal } from '../refusal';
import { readNotification } from './app-store-notifications';
import { recordPurchase } from './purchases';
import { redeemReceipt } from './receipts';
import { settlePurchases } from './rereading';
import { refuseReceipt, refuseStore } from './store';

/** For all calls to a store together, inside the app's own 15 s. */
const STORE_TIMEOUT_MS = 10_000;

export const premiumEndpoints: Endpoints = (api, backend) => {
  const { db, settings, log } = backend;
  const settling = startRepeatingJob(
    (closed) => settlePurchases(backend, closed),
    ({ message }) => log(`Purchases are left to be settled later: ${message}`),
  );
  api.addHook('onClose', () => settling.close());

  api.post(
    '/premium/verify',
    {
      onRequest: [limitRate(api, settings, 'receipt'), requireAccount(backend)],
      schema: { body: receiptSchema },
    },
    async (request) => {
      const accountId = request.account.userId;
      const { ownerId, isPaid, isPending } = await redeemReceipt(
        backend,
        { ...request.body, accountId },
        AbortSignal.timeout(STORE_TIMEOUT_MS),
      );
      const account = await findAccount(backend, bearerToken(request));
      if (!account) throw new Refusal('unauthorized', 'Sign in again.');
      if (ownerId !== accountId) {
        throw new Refusal(
          'receipt-taken',
          'This purchase belongs to another account.',
        );
      }
      if (isPending) {
        throw new Refusal('receipt-pending', 'The store awaits the payment.');
      }
      if (!isPaid) throw refuseReceipt('It is unpaid, refunded or expired.');
      return account;
    },
  );

  api.post(
    '/premium/app-store',
    { schema: { body: z.object({ signedPayload: z.string() }) } },
    async ({ body }) => {
      if (!settings.appStore) throw refuseStore('apple');
      const news = await readNotification(
        body.signedPayload,
        settings.appStore,
      );
      if (news) await recordPurchase(db, 'apple', news);
      return {};
    },
  );
};
