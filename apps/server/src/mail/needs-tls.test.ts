import { expect, test, vi } from 'vitest';
import { openMailbox } from '../testing/mailbox';
import { deployment } from '../testing/samples';
import { startTestServer } from '../testing/test-server';
import { needsTls } from './needs-tls';

// A test's mail server is on loopback, so it has to be passed off as remote.
vi.mock('./needs-tls', { spy: true });

test.each([
  ['smtp://kim:secret@mail.example.com:587', true],
  ['smtp://kim:secret@127.0.0.1.example.com', true],
  ['smtp://kim:secret@localhost.example.com', true],
  ['smtp://kim:secret@LocalHost:1025', false],
  ['smtp://kim:secret@127.0.0.1', false],
  ['smtp://kim:secret@[::1]:25', false],
  ['smtp://relay.example.com', false],
])('%s needs TLS: %s', (url, needs) => {
  expect(needsTls(url)).toBe(needs);
});

test.each([
  { isRemote: true, offersTls: false, status: 503, logins: [] },
  { isRemote: true, offersTls: true, status: 204, logins: ['encrypted'] },
  { isRemote: false, offersTls: false, status: 204, logins: ['clear'] },
])(
  'remote: $isRemote, STARTTLS: $offersTls gives the logins $logins',
  async ({ isRemote, offersTls, status, logins }) => {
    const seen = [];
    const mailbox = await openMailbox({
      disabledCommands: offersTls ? [] : ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth({ username }, { secure }, done) {
        seen.push(secure ? 'encrypted' : 'clear');
        done(null, { user: username });
      },
    });
    if (isRemote) vi.mocked(needsTls).mockReturnValueOnce(true);
    const url = mailbox.url.replace('//', '//kim:secret@');
    const env = deployment(`${url}?tls.rejectUnauthorized=false`);
    const { call, lines } = await startTestServer({ env });
    const reply = await call('POST', '/auth/code', { email: 'a@example.com' });
    expect([reply.status, seen]).toEqual([status, logins]);
    expect(lines.join().includes('STARTTLS')).toBe(status === 503);
  },
);
