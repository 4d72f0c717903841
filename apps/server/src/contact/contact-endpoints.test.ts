import { describe, expect, test } from 'vitest';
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
});
