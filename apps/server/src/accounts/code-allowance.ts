import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { now, timeIn } from '../time';

const { codesPerWindow, codeWindowMs } = SERVER_LIMITS;

/** Counts a code that is about to go to an address, or refuses one too many. */
export async function countCode(db: Database, email_hash: string) {
  await db
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<', now())
    .where('window_ends_at', '<', now())
    .execute();

  const noCode = { code_hash: '', expires_at: now(), tries: 0 };
  const window_ends_at = timeIn(codeWindowMs);
  const isNewWindow = sql<boolean>`sign_in_codes.window_ends_at <= ${now()}`;
  const counted = await db
    .insertInto('sign_in_codes')
    .values({ ...noCode, email_hash, sent: 1, window_ends_at })
    .onConflict((conflict) =>
      conflict
        .column('email_hash')
        .doUpdateSet({
          sent: sql`case when ${isNewWindow} then 1 else sign_in_codes.sent + 1 end`,
          window_ends_at: sql`case when ${isNewWindow} then ${window_ends_at} else sign_in_codes.window_ends_at end`,
        })
        .where((eb) =>
          eb.or([isNewWindow, eb('sign_in_codes.sent', '<', codesPerWindow)]),
        ),
    )
    .returning('sent')
    .executeTakeFirst();
  if (!counted) {
    throw new Refusal(
      'rate-limited',
      'Too many codes were sent to this address. Try again in an hour.',
      { reason: 'too-many-codes' },
    );
  }
}

/** A code that never left does not count. */
export async function uncountCode(db: Database, email_hash: string) {
  await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ sent: eb('sent', '-', 1) }))
    .where('email_hash', '=', email_hash)
    .where('sent', '>', 0)
    .execute();
}
