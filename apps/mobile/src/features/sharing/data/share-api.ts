import {
  decodedRouteSchema,
  encodeRoute,
  sharedRouteSchema,
  shareReplySchema,
} from '@route-distance/contract';
import { failureOf, isRefusal } from '@/core/errors/failure';
import type { ApiClient } from '@/core/http/api-client';
import type { ShareLinks } from '../domain/share-links';

const snapshotSchema = sharedRouteSchema.extend({ route: decodedRouteSchema });

export function createShareApi(api: ApiClient): ShareLinks {
  return {
    create: ({ name, route, speedKmh }) =>
      api.call({
        method: 'POST',
        path: '/share',
        body: { name, route: encodeRoute(route), speedKmh },
        reply: shareReplySchema.transform(({ url }) => url),
      }),
    open: (token) =>
      api
        .call({ method: 'GET', path: `/share/${token}`, reply: snapshotSchema })
        .catch((error) => {
          if (isRefusal(failureOf(error), 'not-found')) return null;
          throw error;
        }),
  };
}
