import { namedRouteSchema, type SharedRoute } from '@route-distance/contract';
import { requireAccount } from '../accounts/require-account';
import {
  countOwned,
  inAccountTransaction,
} from '../database/account-transaction';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { originOf } from '../http/origin';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { fromContentColumns, toContentColumns } from '../routes/route-content';
import { digest, randomToken } from '../secrets';
import { now } from '../time';

const { sharesPerAccount, routeBodyBytes } = SERVER_LIMITS;

export const shareEndpoints: Endpoints = (api, backend) => {
  const { db, settings } = backend;

  api.post(
    '/share',
    {
      onRequest: [limitRate(api, settings, 'share'), requireAccount(backend)],
      bodyLimit: routeBodyBytes,
      schema: { body: namedRouteSchema },
    },
    async (request) => {
      const { userId } = request.account;
      const token = randomToken(16);
      const share = {
        ...toContentColumns(request.body),
        token_hash: digest(token),
        account_id: userId,
        created_at: now(),
      };
      await inAccountTransaction(db, userId, async (trx) => {
        if ((await countOwned(trx, 'shares', userId)) >= sharesPerAccount) {
          throw new Refusal(
            'share-limit',
            `An account can make at most ${sharesPerAccount} links.`,
          );
        }
        await trx.insertInto('shares').values(share).execute();
      });
      return { token, url: `${originOf(request, settings)}/s/${token}` };
    },
  );

  api.get<{ Params: { token: string } }>(
    '/share/:token',
    async ({ params }): Promise<SharedRoute> => {
      const row = await db
        .selectFrom('shares')
        .selectAll()
        .where('token_hash', '=', digest(params.token))
        .executeTakeFirst();
      if (!row) {
        throw new Refusal('not-found', 'This route is no longer available.');
      }
      return { ...fromContentColumns(row), createdAt: row.created_at };
    },
  );
};
