import { Refusal } from '../refusal';
import { now } from '../time';
import type { Database } from './tables';

/**
 * Runs `change` in a transaction that first writes the account's row. Changes
 * to one account thus run one at a time, across server processes too.
 */
export function inAccountTransaction<T>(
  db: Database,
  accountId: string,
  change: (trx: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('accounts')
      .set({ changed_at: now() })
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal('unauthorized', 'Sign in again.');
    return change(trx);
  });
}
