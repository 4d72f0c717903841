import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { now, timeIn } from '../time';

export type SendCode = (email: string, code: string) => Promise<unknown>;

const { codeLifeMs, codeTries, codesPerWindow, codeWindowMs } = SERVER_LIMITS;

const hashCode = (email: string, code: string) => digest(`${email} ${code}`);

/** Sends a code that replaces any earlier one. Accounts are not consulted. */
export async function issueCode(db: Database, email: string, send: SendCode) {
  await db
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<', timeIn(-codeWindowMs))
    .execute();

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const email_hash = digest(email);
  const window_ends_at = timeIn(codeWindowMs);
  const fresh = {
    code_hash: hashCode(email, code),
    expires_at: timeIn(codeLifeMs),
    tries: 0,
  };
  const isNewWindow = sql<boolean>`sign_in_codes.window_ends_at <= ${now()}`;
  const stored = await db
    .insertInto('sign_in_codes')
    .values({ ...fresh, email_hash, sent: 1, window_ends_at })
    .onConflict((conflict) =>
      conflict
        .column('email_hash')
        .doUpdateSet({
          ...fresh,
          sent: sql`case when ${isNewWindow} then 1 else sign_in_codes.sent + 1 end`,
          window_ends_at: sql`case when ${isNewWindow} then ${window_ends_at} else sign_in_codes.window_ends_at end`,
        })
        .where((eb) =>
          eb.or([isNewWindow, eb('sign_in_codes.sent', '<', codesPerWindow)]),
        ),
    )
    .returning('sent')
    .executeTakeFirst();
  if (!stored) {
    throw new Refusal(
      'rate-limited',
      'Too many codes were sent to this address. Try again in an hour.',
    );
  }

  try {
    await send(email, code);
  } catch (cause) {
    // A code that never left does not count, and so must not be guessable.
    await db
      .updateTable('sign_in_codes')
      .set((eb) => ({ sent: eb('sent', '-', 1), tries: codeTries }))
      .where('email_hash', '=', email_hash)
      .where('code_hash', '=', fresh.code_hash)
      .where('tries', '=', 0)
      .execute();
    throw new Refusal('unavailable', 'The code could not be sent.', { cause });
  }
}

/** Uses up a right code, or one try. Each step holds under parallel guesses. */
export async function redeemCode(db: Database, email: string, code: string) {
  const tried = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email_hash', '=', digest(email))
    .where('tries', '<', codeTries)
    .where('expires_at', '>', now())
    .executeTakeFirstOrThrow();
  const used =
    tried.numUpdatedRows > 0 &&
    (await db
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', digest(email))
      .where('code_hash', '=', hashCode(email, code))
      .returning('email_hash')
      .executeTakeFirst());
  if (!used) {
    throw new Refusal('wrong-code', 'That code is wrong or has expired.');
  }
}
