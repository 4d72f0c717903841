import { QueryClient } from '@tanstack/react-query';

/**
 * Calls fail at once when offline instead of pausing, and are not retried
 * unless they ask for it, so that none keeps a user waiting past 15 seconds.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
