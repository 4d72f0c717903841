import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { failureOf } from '../errors/failure';

/**
 * Calls fail at once when offline instead of pausing, and are not retried
 * unless they ask for it, so that none keeps a user waiting past 15 seconds.
 * A query on screen that failed runs again when the connection returns.
 */
export function createQueryClient(
  reportBug: (error: unknown) => void = () => {},
): QueryClient {
  const onError = (error: unknown) => {
    if (failureOf(error).kind === 'unexpected') reportBug(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: ({ state }) => state.status === 'error',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
