import type { Backend } from '../backend';
import type { Database } from '../database/tables';
import { now, timeIn } from '../time';
import { redeemReceipt } from './receipts';

/** Short, since a user's own call may be waiting for it. */
const TIMEOUT_MS = 4000;
const RETRY_MS = 60_000;

const keptReceipts = (db: Database) =>
  db
    .selectFrom('purchases')
    .select(['store', 'id_hash', 'receipt', 'account_id as accountId'])
    .$narrowType<{ receipt: string }>();

type KeptReceipt = Parameters<typeof redeemReceipt>[1] & { id_hash: string };

/** Asks the store about those of an account's purchases that have gone stale. */
export async function rereadStale(backend: Backend, accountId: string) {
  const stale = await keptReceipts(backend.db)
    .where('account_id', '=', accountId)
    .where('stale_at', '<=', now())
    .execute();
  await Promise.all(stale.map((kept) => reread(backend, kept)));
}

/**
 * Follows pending and unacknowledged purchases while their users are away,
 * since Google Play refunds one that is not acknowledged within three days.
 */
export async function settlePurchases(backend: Backend, closed: AbortSignal) {
  const due = await keptReceipts(backend.db)
    .where('settle_at', '<=', now())
    .orderBy('stale_at')
    .limit(100)
    .execute();
  for (const kept of due) if (!closed.aborted) await reread(backend, kept);
}

/** Calls that arrive together wait for one answer. */
const underWay = new Map<string, Promise<unknown>>();

/** Without an answer, what the store said last still holds. */
function reread(backend: Backend, kept: KeptReceipt): Promise<unknown> {
  const { store, id_hash } = kept;
  const reading =
    underWay.get(id_hash) ??
    redeemReceipt(backend, kept, AbortSignal.timeout(TIMEOUT_MS))
      .catch((error: Error) => {
        backend.log(`A purchase was not read again: ${error.cause ?? error}`);
        return backend.db
          .updateTable('purchases')
          .set({ stale_at: timeIn(RETRY_MS) })
          .where((eb) => eb.and({ store, id_hash, receipt: kept.receipt }))
          .execute();
      })
      .finally(() => underWay.delete(id_hash));
  underWay.set(id_hash, reading);
  return reading;
}
