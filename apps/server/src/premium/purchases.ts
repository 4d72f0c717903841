import type { Database } from '../database/tables';
import { digest } from '../secrets';
import { now } from '../time';
import { recordStatements } from './statements';
import type { Purchase, StoreName } from './store';

/**
 * Stores a purchase. It belongs to the account that paid for its latest period
 * or, where the store names none that exists, to the first that shows it.
 */
export function recordPurchase(
  db: Database,
  store: StoreName,
  purchase: Purchase,
  shown?: { receipt: string; accountId: string },
): Promise<{ ownerId?: string; isPaid: boolean }> {
  const key = { store, id_hash: digest(purchase.id) };
  const stale_at = purchase.staleAt?.toISOString() ?? null;
  const isUnsettled = purchase.isPending || purchase.acknowledge;

  return db.transaction().execute(async (trx) => {
    const isNews = await recordStatements(trx, store, purchase);
    const buyerId = isNews ? await existing(trx, purchase.buyerId) : undefined;
    const account_id = buyerId ?? (await existing(trx, shown?.accountId));
    if (account_id) {
      await trx
        .insertInto('purchases')
        .values({ ...key, account_id })
        .onConflict((conflict) => {
          const owned = conflict.columns(['store', 'id_hash']);
          return buyerId
            ? owned.doUpdateSet({ account_id })
            : owned.doNothing();
        })
        .execute();
    }
    const owned = await trx
      .updateTable('purchases')
      .set({
        receipt: stale_at && shown?.receipt,
        stale_at,
        settle_at: isUnsettled ? stale_at : null,
      })
      .where((eb) => eb.and(key))
      .returning('account_id')
      .executeTakeFirst();
    const running = await runningPurchases(trx)
      .where('purchases.store', '=', store)
      .where('purchases.id_hash', '=', key.id_hash)
      .executeTakeFirst();
    return { ownerId: owned?.account_id, isPaid: running !== undefined };
  });
}

/** Selects the ends of the paid periods and graces that hold at this moment. */
export const runningPurchases = (db: Database) =>
  db
    .selectFrom('purchases')
    .innerJoin('store_statements as statement', (join) =>
      join
        .onRef('statement.store', '=', 'purchases.store')
        .onRef('statement.id_hash', '=', 'purchases.id_hash'),
    )
    .select('ends_at')
    .where('ends_at', '>', now());

async function existing(db: Database, accountId: string | undefined) {
  if (!accountId) return undefined;
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();
  return account?.id;
}
