import {
  accountSchema,
  deletedAccountSchema,
  sessionReplySchema,
} from '@route-distance/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/core/http/api-client';
import type { AccountApi } from '../domain/ports';

export const fetchAccount = (api: ApiClient) =>
  api.call({ method: 'GET', path: '/me', reply: accountSchema });

export function createAccountApi(
  api: ApiClient,
  queryClient: QueryClient,
): AccountApi {
  return {
    sendCode: (email) =>
      api.call({ method: 'POST', path: '/auth/code', body: { email } }),
    createSession: (email, code) =>
      api.call({
        method: 'POST',
        path: '/auth/session',
        body: { email, code },
        reply: sessionReplySchema,
      }),
    endSession: (token) =>
      api.call({ method: 'DELETE', path: '/auth/session', token }),
    fetchAccount: () =>
      queryClient.fetchQuery({
        queryKey: ['me'],
        queryFn: () => fetchAccount(api),
        gcTime: 0,
      }),
    deleteAccount: () => api.call({ method: 'DELETE', path: '/me' }),
    isDeleted: (userId) =>
      api.call({
        method: 'GET',
        path: `/deleted-accounts/${userId}`,
        // The server need not learn which accounts share a device.
        token: null,
        reply: deletedAccountSchema.transform(({ deleted }) => deleted),
      }),
  };
}
