import type { Database } from '../database/tables';
import type { SupportMail } from '../mail';
import { now, timeIn } from '../time';

const POLL_MS = 60_000;
const RETRY_MS = 5 * 60_000;

export interface Outbox {
  /** Mails every stored message that is due. Never rejects. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Mails stored contact messages, and tries each again until it has gone. */
export function startOutbox(
  db: Database,
  send: (mail: SupportMail) => Promise<unknown>,
  log: (line: string) => void,
): Outbox {
  const report = ({ message }: Error) =>
    log(`A contact message is kept to be mailed later: ${message}`);

  async function mailDue() {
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
      if (isClosed) return;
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
        subject: `Route Distance: ${message.category}`,
        text: `${message.body}\n\n-- \nApp ${message.app_version}, sent ${message.sent_at}\n`,
        replyTo: message.email ?? undefined,
      }).then(() => row.set({ mail_due_at: null }).execute(), report);
    }
  }

  let isClosed = false;
  let running = Promise.resolve();
  const flush = () => (running = running.then(mailDue).catch(report));
  const timer = setInterval(flush, POLL_MS).unref();
  void flush();

  return {
    flush,
    close() {
      isClosed = true;
      clearInterval(timer);
      return running;
    },
  };
}
