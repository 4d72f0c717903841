import { receiptSchema } from '@route-distance/contract';
import { bearerToken, requireAccount } from '../accounts/require-account';
import { findAccount } from '../accounts/sessions';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { Refusal } from '../refusal';
import { claimPurchase } from './purchases';

export const premiumEndpoints: Endpoints = (api, backend) => {
  const { db, settings, stores } = backend;

  api.post(
    '/premium/verify',
    {
      onRequest: [limitRate(api, settings, 'receipt'), requireAccount(backend)],
      schema: { body: receiptSchema },
    },
    async (request) => {
      const { store, receipt } = request.body;
      const read = stores[store];
      if (!read) {
        throw store === 'local'
          ? new Refusal('local-only', 'Test purchases work only in local mode.')
          : new Refusal(
              'not-set-up',
              'This server is not set up for that store.',
            );
      }
      const purchase = await read(receipt.trim());
      await claimPurchase(db, request.account.userId, store, purchase);
      const account = await findAccount(backend, bearerToken(request));
      if (!account) throw new Refusal('unauthorized', 'Sign in again.');
      return account;
    },
  );
};
