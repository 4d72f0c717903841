import { startRepeatingJob, type RepeatingJob } from '../repeating-job';
import type { Database } from '../database/tables';
import { DAY_MS } from '../limits';
import type { SupportMail } from '../mail';
import { now, timeIn } from '../time';

const RETRY_MS = 5 * 60_000;
/** Long enough to recover a mail that was lost, and to know a late repeat. */
const KEPT_MS = 30 * DAY_MS;

export type Outbox = RepeatingJob;

/**
 * Mails stored contact messages, tries each again until it has gone, and
 * deletes it a month later.
 */
export function startOutbox(
  db: Database,
  send: (mail: SupportMail) => Promise<unknown>,
  log: (line: string) => void,
): Outbox {
  const report = ({ message }: Error) =>
    log(`A contact message is kept to be mailed later: ${message}`);

  async function mailDue(signal: AbortSignal) {
    const due = await db
      .selectFrom('contact_messages as message')
      .leftJoin('accounts', 'accounts.id', 'message.account_id')
      .selectAll('message')
      .select('email')
      .where('mail_due_at', '<=', now())
      .orderBy('mail_due_at')
      .limit(100)
      .execute();
    for (const message of due) {
      if (signal.aborted) return;
      const row = db
        .updateTable('contact_messages')
        .where('id', '=', message.id);
      // Putting it off first keeps other server processes from sending it too.
      const claim = await row
        .set({ mail_due_at: timeIn(RETRY_MS) })
        .where('mail_due_at', '<=', now())
        .executeTakeFirstOrThrow();
      if (!claim.numUpdatedRows) continue;
      await send({
        id: message.id,
        subject: `Route Distance: ${message.category}`,
        text: `${message.body}\n\n-- \nApp ${message.app_version}, sent ${message.sent_at}\n`,
        replyTo: message.email ?? undefined,
        signal,
      }).then(
        () => row.set({ mail_due_at: null, mailed_at: now() }).execute(),
        report,
      );
    }
  }

  return startRepeatingJob(async (closed) => {
    await mailDue(closed);
    await db
      .deleteFrom('contact_messages')
      .where('mailed_at', '<=', timeIn(-KEPT_MS))
      .execute();
  }, report);
}
