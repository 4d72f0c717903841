import { domainToUnicode } from 'node:url';
import { sql, type Kysely } from 'kysely';
import { now } from '../../time';
import { runUnlessColumnExists } from './run-unless-column-exists';

/** Dates mailed contact messages, and spells `xn--` domains in Unicode. */
export async function updateMail(db: Kysely<unknown>): Promise<void> {
  await runUnlessColumnExists(
    db,
    { table: 'contact_messages', column: 'mailed_at' },
    [
      'alter table contact_messages add column mailed_at text',
      `update contact_messages set mailed_at = '${now()}' where mail_due_at is null`,
      'create index contact_messages_mailed_at on contact_messages (mailed_at)',
    ],
  );

  const { rows } = await sql<{
    email: string;
  }>`select email from accounts where email like '%@%xn--%'`.execute(db);
  for (const { email } of rows) {
    const spelt = email.replace(
      /[^@]+$/,
      (domain) => domainToUnicode(domain) || domain,
    );
    await sql`update accounts set email = ${spelt} where email = ${email}`.execute(
      db,
    );
  }
}
