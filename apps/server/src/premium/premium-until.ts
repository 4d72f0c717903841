import type { Backend } from '../backend';
import { runningPurchases } from './purchases';
import { rereadStale } from './rereading';

/** The end of what an account has paid for, or else of its grace, if any. */
export async function findPremiumUntil(
  backend: Backend,
  accountId: string,
): Promise<string | undefined> {
  await rereadStale(backend, accountId);
  const latest = await runningPurchases(backend.db)
    .where('account_id', '=', accountId)
    .$if(!backend.settings.localMode, (query) =>
      query.where('purchases.store', '!=', 'local'),
    )
    .orderBy((eb) => eb('kind', '=', 'grace'))
    .orderBy('ends_at', 'desc')
    .executeTakeFirst();
  return latest?.ends_at;
}
