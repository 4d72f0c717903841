import type { Receipt } from '@route-distance/contract';
import { inAccountTransaction } from '../database/account-transaction';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { now } from '../time';
import { refuseReceipt, type Purchase } from './store';

/**
 * Ties a purchase to the first account that shows it, and records the store's
 * newest word on it. Refuses one that is another's or no longer paid.
 */
export async function claimPurchase(
  db: Database,
  accountId: string,
  store: Receipt['store'],
  purchase: Purchase,
): Promise<void> {
  const key = { store, id_hash: digest(purchase.id) };
  const statement = {
    paid_until: purchase.paidUntil.toISOString(),
    stated_at: purchase.statedAt.toISOString(),
  };
  const stored = await inAccountTransaction(db, accountId, async (trx) => {
    await trx
      .insertInto('purchases')
      .values({ ...key, ...statement, account_id: accountId })
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'id_hash'])
          .doUpdateSet(statement)
          .where('purchases.stated_at', '<', statement.stated_at),
      )
      .execute();
    if (purchase.replacesId) {
      await trx
        .deleteFrom('purchases')
        .where('store', '=', store)
        .where('id_hash', '=', digest(purchase.replacesId))
        .execute();
    }
    return trx
      .selectFrom('purchases')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirstOrThrow();
  });

  // Refused after the commit, so that news of a refund is kept.
  if (stored.account_id !== accountId) {
    throw new Refusal(
      'receipt-taken',
      'This purchase belongs to another account.',
    );
  }
  if (stored.paid_until <= now()) {
    throw refuseReceipt('It is unpaid, refunded or expired.');
  }
}
