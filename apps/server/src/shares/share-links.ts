import { createHmac } from 'node:crypto';
import type { NamedRoute, SharedRoute } from '@route-distance/contract';
import { sql } from 'kysely';
import { inAccountTransaction } from '../database/account-transaction';
import type { Database } from '../database/tables';
import { MB, SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { fromContentColumns, toContentColumns } from '../routes/route-content';
import { digest } from '../secrets';
import { now } from '../time';

const { sharesPerAccount, shareBytesPerAccount } = SERVER_LIMITS;

/**
 * Gives the link's 22-character token. It follows from the snapshot and the
 * session's secret, so sharing an unchanged route again stores nothing more.
 */
export async function createLink(
  db: Database,
  { accountId, sessionToken }: { accountId: string; sessionToken: string },
  route: NamedRoute,
): Promise<string> {
  const snapshot = toContentColumns(route);
  const token = createHmac('sha256', sessionToken)
    .update(snapshot.content)
    .digest()
    .toString('base64url', 0, 16);
  await inAccountTransaction(db, accountId, async (trx) => {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('shares')
      .values({
        ...snapshot,
        token_hash: digest(token),
        account_id: accountId,
        created_at: now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) await requireWithinLimits(trx, accountId);
  });
  return token;
}

export async function openLink(
  db: Database,
  token: string,
): Promise<SharedRoute> {
  const row = await db
    .selectFrom('shares')
    .selectAll()
    .where('token_hash', '=', digest(token))
    .executeTakeFirst();
  if (!row)
    throw new Refusal('not-found', 'This route is no longer available.');
  return { ...fromContentColumns(row), createdAt: row.created_at };
}

async function requireWithinLimits(db: Database, accountId: string) {
  const { count, bytes } = await db
    .selectFrom('shares')
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum(sql`octet_length(content)`).as('bytes'),
    ])
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (
    Number(count) > sharesPerAccount ||
    Number(bytes) > shareBytesPerAccount
  ) {
    throw new Refusal(
      'share-limit',
      `An account's links are limited to ${sharesPerAccount}, and to ${shareBytesPerAccount / MB} MB in all.`,
    );
  }
}
