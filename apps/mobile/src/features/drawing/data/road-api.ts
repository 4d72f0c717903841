import { roadReplySchema } from '@route-distance/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/core/http/api-client';
import type { FindRoad } from '../domain/roads/road-parts';

const KEPT_MS = 60 * 60_000;

/** Asks the server for roads. Replies are cached by their ends and mode. */
export function createRoadFinder(
  api: ApiClient,
  queryClient: QueryClient,
): FindRoad {
  return (request) =>
    queryClient.fetchQuery({
      queryKey: ['road', request],
      queryFn: () =>
        api.call({
          method: 'POST',
          path: '/route/road',
          body: request,
          reply: roadReplySchema,
        }),
      staleTime: KEPT_MS,
      gcTime: KEPT_MS,
    });
}
