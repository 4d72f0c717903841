import { randomUUID } from 'node:crypto';
import type { Account } from '@route-distance/contract';
import type { Backend } from '../backend';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { findPremiumUntil } from '../premium/premium-until';
import { digest, randomToken } from '../secrets';
import { now, timeIn } from '../time';

/** Gives a new token, making the account if the address has none. */
export function createSession(db: Database, email: string): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('accounts')
      .values({ id: randomUUID(), email, changed_at: now() })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet({ changed_at: now() }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    const newest = trx
      .selectFrom('sessions')
      .select('token_hash')
      .where('account_id', '=', id)
      .orderBy('expires_at', 'desc')
      .limit(SERVER_LIMITS.sessionsPerAccount - 1);
    await trx
      .deleteFrom('sessions')
      .where('account_id', '=', id)
      .where('token_hash', 'not in', newest)
      .execute();
    const token = randomToken(32);
    await trx
      .insertInto('sessions')
      .values({
        token_hash: digest(token),
        account_id: id,
        expires_at: timeIn(SERVER_LIMITS.sessionLifeMs),
      })
      .execute();
    return token;
  });
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', digest(token))
    .execute();
}

/** The account that a token opens, with its premium as of this moment. */
export async function findAccount(
  backend: Backend,
  token: string,
): Promise<Account | undefined> {
  const account = await backend.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['accounts.id as userId', 'email'])
    .where('token_hash', '=', digest(token))
    .where('expires_at', '>', now())
    .executeTakeFirst();
  if (!account) return undefined;
  const premiumUntil = await findPremiumUntil(backend, account.userId);
  return { ...account, premium: premiumUntil !== undefined, premiumUntil };
}
