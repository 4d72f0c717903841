import { randomInt } from 'node:crypto';
import type { ErrorReason } from '@route-distance/contract';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { refuseAddress, spellAddress } from '../mail/address';
import { RecipientRefused } from '../mail/mail-failure';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { now, timeIn } from '../time';
import { countCode, uncountCode } from './code-allowance';

export type SendCode = (email: string, code: string) => Promise<unknown>;

const { codeLifeMs, codeTries, codeWindowMs } = SERVER_LIMITS;

const hashCode = (email: string, code: string) => digest(`${email} ${code}`);

/**
 * Sends a code, which replaces any earlier one once it has left. Accounts are
 * not consulted.
 */
export async function issueCode(db: Database, typed: string, send: SendCode) {
  const email = spellAddress(typed);
  const email_hash = digest(email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await countCode(db, email_hash);
  try {
    await send(email, code);
  } catch (cause) {
    await uncountCode(db, email_hash);
    if (cause instanceof RecipientRefused) throw refuseAddress();
    throw new Refusal('unavailable', 'The code could not be sent.', { cause });
  }

  const fresh = {
    code_hash: hashCode(email, code),
    expires_at: timeIn(codeLifeMs),
    tries: 0,
  };
  await db
    .insertInto('sign_in_codes')
    .values({
      ...fresh,
      email_hash,
      sent: 1,
      window_ends_at: timeIn(codeWindowMs),
    })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
    .execute();
}

/**
 * Uses up a right code and gives the address that it proves, or uses up one
 * try. Each step holds under parallel guesses.
 */
export async function redeemCode(db: Database, typed: string, code: string) {
  const email = spellAddress(typed);
  const tried = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email_hash', '=', digest(email))
    .where('expires_at', '>', now())
    .returning('tries')
    .executeTakeFirst();
  if (!tried)
    throw refuseCode(
      'That code is used or expired. Send a new code.',
      'code-ended',
    );

  const used =
    tried.tries <= codeTries &&
    (await db
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', digest(email))
      .where('code_hash', '=', hashCode(email, code))
      .returning('email_hash')
      .executeTakeFirst());
  if (used) return email;
  throw tried.tries < codeTries
    ? refuseCode('That code is wrong. Use the latest one that we sent.')
    : refuseCode('Too many wrong tries. Send a new code.', 'out-of-tries');
}

const refuseCode = (message: string, reason?: ErrorReason) =>
  new Refusal('wrong-code', message, { reason });
