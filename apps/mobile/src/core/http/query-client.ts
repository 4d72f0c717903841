import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { failureOf } from '../errors/failure';

/**
 * Calls fail at once when offline instead of pausing, and are not retried
 * unless they ask for it, so that none keeps a user waiting past 15 seconds.
 * A query on screen that failed runs again when the connection returns.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A fault is reported even where no screen looks at the error.
    queryCache: new QueryCache({ onError: failureOf }),
    mutationCache: new MutationCache({ onError: failureOf }),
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
