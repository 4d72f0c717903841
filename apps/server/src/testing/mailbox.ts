import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * A real SMTP server on loopback, with any of smtp-server's `options`. Set
 * `isDown` to have it turn mail away.
 */
export async function openMailbox(options = {}) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      if (mailbox.isDown) return done(new Error('Try later'));
      const to = envelope.rcptTo.map(({ address }) => address);
      mailbox.mails.push({ to, raw, head: raw.split('\r\n\r\n')[0] });
      done();
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((done) => server.close(done)));
  const mailbox = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    isDown: false,
    mails: [],
    codeFor: (email) =>
      mailbox.mails
        .findLast(({ to }) => to.includes(email))
        .raw.match(/code is (\d{6})/)[1],
  };
  return mailbox;
}
