import {
  accountSchema,
  deletedAccountSchema,
  sessionReplySchema,
} from '@route-distance/contract';
import type { ApiClient } from '@/core/http/api-client';
import type { AccountApi } from '../domain/ports';

/** Not a query, which a request from before a purchase could answer. */
export const fetchAccount = (api: ApiClient) =>
  api.call({ method: 'GET', path: '/me', reply: accountSchema });

export function createAccountApi(api: ApiClient): AccountApi {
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
    fetchAccount: () => fetchAccount(api),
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
