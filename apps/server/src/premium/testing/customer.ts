import { DAY_MS } from '../../limits';

export const MONTH_MS = 30 * DAY_MS;

/** A new account on `server` that shows receipts of `store`. */
export async function newCustomer(server, store, email?) {
  const { call, account } = await server.signIn(email);
  const me = async () => (await call('GET', '/me')).body;
  return {
    call,
    userId: account.userId,
    show: (receipt) => call('POST', '/premium/verify', { store, receipt }),
    isPremium: async () => (await me()).premium,
    premiumUntil: async () => (await me()).premiumUntil,
  };
}
