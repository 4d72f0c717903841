import { Readable } from 'node:stream';
import {
  cloudRouteSchema,
  routeDeleteQuerySchema,
  routePutSchema,
} from '@route-distance/contract';
import { requireAccount } from '../accounts/require-account';
import type { Endpoints } from '../http/endpoints';
import { SERVER_LIMITS } from '../limits';
import { deleteRoute, listRoutesAsJson, saveRoute } from './cloud-routes';

const params = cloudRouteSchema.pick({ id: true });

export const routeEndpoints: Endpoints = (api, backend) => {
  const { db } = backend;
  const onRequest = requireAccount(backend);

  api.get('/routes', { onRequest }, ({ account }, reply) =>
    reply
      .type('application/json; charset=utf-8')
      .send(Readable.from(listRoutesAsJson(db, account.userId))),
  );

  api.put(
    '/routes/:id',
    {
      onRequest,
      bodyLimit: SERVER_LIMITS.routeBodyBytes,
      schema: { params, body: routePutSchema },
    },
    async ({ account, params: { id }, body }) =>
      saveRoute(db, { account_id: account.userId, id }, body),
  );

  api.delete(
    '/routes/:id',
    { onRequest, schema: { params, querystring: routeDeleteQuerySchema } },
    async ({ account, params: { id }, query }, reply) => {
      const key = { account_id: account.userId, id };
      await deleteRoute(db, key, query.baseRevision);
      return reply.code(204).send();
    },
  );
};
