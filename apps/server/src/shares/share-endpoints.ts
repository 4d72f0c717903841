import { namedRouteSchema } from '@route-distance/contract';
import { bearerToken, requireAccount } from '../accounts/require-account';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { originOf } from '../http/origin';
import { SERVER_LIMITS } from '../limits';
import { createLink, openLink } from './share-links';

export const shareEndpoints: Endpoints = (api, backend) => {
  const { db, settings } = backend;

  api.post(
    '/share',
    {
      onRequest: [limitRate(api, settings, 'share'), requireAccount(backend)],
      bodyLimit: SERVER_LIMITS.routeBodyBytes,
      schema: { body: namedRouteSchema },
    },
    async (request) => {
      const sender = {
        accountId: request.account.userId,
        sessionToken: bearerToken(request),
      };
      const token = await createLink(db, sender, request.body);
      return { token, url: `${originOf(request, settings)}/s/${token}` };
    },
  );

  api.get<{ Params: { token: string } }>('/share/:token', ({ params }) =>
    openLink(db, params.token),
  );
};
