import type { Account } from '@route-distance/contract';
import type { Backend } from '../backend';
import type { Database } from '../database/tables';
import { digest } from '../secrets';

/** Leaves only a hash of the id, by which its devices learn of the deletion. */
export async function deleteAccount(
  { db, eraseDeleted }: Backend,
  { userId, email }: Account,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Sessions, routes, links and purchases go with it by foreign key.
    await trx.deleteFrom('accounts').where('id', '=', userId).execute();
    await trx
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', digest(email))
      .execute();
    await trx
      .insertInto('deleted_accounts')
      .values({ id_hash: digest(userId) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  await eraseDeleted?.();
}

/** False for an unknown id, so that a lost database erases no device's copies. */
export async function wasDeleted(
  db: Database,
  userId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('deleted_accounts')
    .selectAll()
    .where('id_hash', '=', digest(userId))
    .executeTakeFirst();
  return row !== undefined;
}
