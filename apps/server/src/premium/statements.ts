import { sql } from 'kysely';
import type { Database, Tables } from '../database/tables';
import { digest } from '../secrets';
import { NEVER, type Purchase, type StoreName } from './store';

/** No statement can follow one about a period that starts here. */
const END_OF_TIME = new Date('9999-12-31');

/**
 * Keeps a store's word on the latest period of a purchase, in whatever order
 * it arrives. Resolves to whether this was news.
 */
export async function recordStatements(
  db: Database,
  store: StoreName,
  purchase: Purchase,
): Promise<boolean> {
  const { statedAt, periodFrom = NEVER, replacesId } = purchase;
  if (replacesId) {
    await recordStatements(db, store, {
      id: replacesId,
      paidUntil: NEVER,
      graceUntil: NEVER,
      periodFrom: END_OF_TIME,
      statedAt,
    });
  }

  function record(kind: Tables['store_statements']['kind'], endsAt?: Date) {
    if (!endsAt) return undefined;
    const statement = {
      ends_at: endsAt.toISOString(),
      period_from: periodFrom.toISOString(),
      stated_at: statedAt.toISOString(),
    };
    const isNews = sql<boolean>`
      (store_statements.period_from, store_statements.stated_at)
        < (excluded.period_from, excluded.stated_at)`;
    return db
      .insertInto('store_statements')
      .values({ store, id_hash: digest(purchase.id), kind, ...statement })
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'id_hash', 'kind'])
          .doUpdateSet(statement)
          .where(isNews),
      )
      .returning('kind')
      .executeTakeFirst();
  }

  const paid = await record('paid', purchase.paidUntil);
  await record('grace', purchase.graceUntil);
  return paid !== undefined;
}
