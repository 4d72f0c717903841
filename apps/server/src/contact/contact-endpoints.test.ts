import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { openMailbox } from '../testing/mailbox';
import { contactMessage, deployment } from '../testing/samples';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';

describe.each(DATABASES)('contact on %s', (database) => {
  async function start() {
    const mailbox = await openMailbox();
    const env = deployment(mailbox.url);
    const server = await startTestServer({ database, env, mailbox });
    async function received() {
      await server.outbox.flush();
      return mailbox.mails.filter(({ to }) => to[0] === env.SUPPORT_EMAIL);
    }
    return { ...server, mailbox, received };
  }

  test('mails support, with a reply address only when signed in', async () => {
    const { call, signIn, received } = await start();
    const user = await signIn('kim@example.com');
    const message = contactMessage('Hello\r\nBcc: lee@example.com');
    expect((await call('POST', '/contact', message)).status).toBe(204);
    await user.call('POST', '/contact', message);
    const [anonymous, signed] = await received();
    expect(anonymous.to).toHaveLength(1);
    expect(anonymous.head).not.toMatch(/Reply-To|Bcc/);
    expect(anonymous.raw).toContain(message.body);
    expect(signed.head).toContain('Reply-To: kim@example.com');
  });

  test('keeps a message while mail is down, then sends it once', async () => {
    const { call, mailbox, received } = await start();
    mailbox.isDown = true;
    expect((await call('POST', '/contact', contactMessage())).status).toBe(204);
    expect(await received()).toHaveLength(0);
    mailbox.isDown = false;
    for (let round = 0; round < 2; round++) {
      passTime(5 * 60_000);
      expect(await received()).toHaveLength(1);
    }
  });

  test('a message that is sent again under its id is mailed once', async () => {
    const { call, received } = await start();
    const message = { ...contactMessage(), id: randomUUID() };
    const send = async () => (await call('POST', '/contact', message)).status;
    expect(await Promise.all([send(), send()])).toEqual([204, 204]);
    await received();
    expect(await send()).toBe(204);
    const mails = await received();
    expect(mails).toHaveLength(1);
    expect(mails[0].head).toContain(`<${message.id}@example.com>`);
  });

  test('a session that has ended is told so, and nothing is mailed', async () => {
    const { signIn, received } = await start();
    const { call } = await signIn();
    passTime(365 * DAY_MS);
    expect((await call('POST', '/contact', contactMessage())).status).toBe(401);
    expect(await received()).toEqual([]);
  });

  test('a message is deleted 30 days after it is mailed, and never before', async () => {
    const { call, mailbox, received, db } = await start();
    async function keptAfter(days) {
      passTime(days * DAY_MS);
      await received();
      return db.selectFrom('contact_messages').selectAll().execute();
    }
    mailbox.isDown = true;
    await call('POST', '/contact', contactMessage());
    expect(await keptAfter(40)).toHaveLength(1);
    mailbox.isDown = false;
    expect(await keptAfter(1)).toHaveLength(1);
    expect(await keptAfter(29)).toHaveLength(1);
    expect(await keptAfter(1)).toEqual([]);
    expect(await received()).toHaveLength(1);
  });
});
