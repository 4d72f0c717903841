import { cloudRouteSchema, routeListSchema } from '@route-distance/contract';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import { FailureError } from '@/core/errors/failure';
import type { ApiClient, ApiRequest } from '@/core/http/api-client';
import type { CloudRoutes } from '../domain/ports';

export function createCloudRoutes(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  signedInId: () => string | undefined,
): CloudRoutes {
  /**
   * The list too runs as a mutation: a query could be answered by a request
   * that left earlier, and sync must know how old its list is.
   */
  function callAs<Reply>(ownerId: string, request: ApiRequest<Reply>) {
    return new MutationObserver(queryClient, {
      gcTime: 0,
      async mutationFn() {
        // Checked in the tick in which the client reads the token.
        if (signedInId() === ownerId) return api.call(request);
        throw new FailureError({ kind: 'unauthorized' });
      },
    }).mutate();
  }

  return {
    list: (ownerId) =>
      callAs(ownerId, {
        method: 'GET',
        path: '/routes',
        reply: routeListSchema.transform(({ routes }) => routes),
      }),
    put: ({ ownerId, cloudId, revision }, edit) =>
      callAs(ownerId, {
        method: 'PUT',
        path: `/routes/${cloudId}`,
        body: { ...edit, baseRevision: revision },
        reply: cloudRouteSchema,
      }),
    remove: ({ ownerId, cloudId, revision }) =>
      callAs<void>(ownerId, {
        method: 'DELETE',
        path: `/routes/${cloudId}?baseRevision=${revision}`,
      }),
  };
}
