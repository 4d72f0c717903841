import { describe, expect, test } from 'vitest';
import { openMailbox } from '../testing/mailbox';
import { deployment } from '../testing/samples';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';

const kim = 'kim@example.com';

async function start(smtpOptions = {}, database = 'SQLite') {
  const mailbox = await openMailbox(smtpOptions);
  const env = deployment(mailbox.url);
  const { call, lines } = await startTestServer({ database, env });
  return {
    mailbox,
    lines,
    ask: (email = kim) => call('POST', '/auth/code', { email }),
    enter: (code, email = kim) =>
      call('POST', '/auth/session', { email, code }),
    lastCode: () => mailbox.codeFor(mailbox.mails.at(-1).to[0]),
  };
}

describe.each(DATABASES)('sign-in codes on %s', (database) => {
  test('a resend that fails leaves the delivered code working', async () => {
    const { ask, enter, lastCode, mailbox } = await start({}, database);
    await ask();
    mailbox.isDown = true;
    expect((await ask()).code).toBe('unavailable');
    expect((await enter(lastCode())).status).toBe(200);
  });

  test('from the fifth wrong try, and once expired, a new code is called for', async () => {
    const { ask, enter, lastCode } = await start({}, database);
    const reasonFor = async (code) => (await enter(code)).body.error.reason;
    await ask();
    const wrong = lastCode() === '000000' ? '000001' : '000000';
    for (let tries = 1; tries <= 6; tries++) {
      expect(await reasonFor(wrong)).toBe(
        tries < 5 ? undefined : 'out-of-tries',
      );
    }
    expect(await reasonFor(lastCode())).toBe('out-of-tries');
    await ask();
    passTime(10 * 60_000);
    expect(await reasonFor(lastCode())).toBe('code-ended');
    await ask();
    expect((await enter(lastCode())).status).toBe(200);
  });
});

test.each([
  ['r&d@example.com', 'r&d@example.com'],
  ["o'neil+a/b=c@example.com", "o'neil+a/b=c@example.com"],
  ['kim@bücher.example', 'kim@xn--bcher-kva.example'],
  ['kim@例え.テスト', 'kim@xn--r8jz45g.xn--zckzah'],
])('%s is mailed as %s, and both open one account', async (email, ascii) => {
  const { ask, enter, lastCode, mailbox } = await start();
  const accounts = [];
  for (const typed of [email, ascii]) {
    await ask(typed);
    expect(mailbox.mails.at(-1).head).toContain(ascii);
    accounts.push((await enter(lastCode(), typed)).body.account);
  }
  expect(accounts[0].email).toBe(email);
  expect(accounts[1]).toEqual(accounts[0]);
});

test.each([
  [
    550,
    `5.1.1 <${kim}>: User unknown in relay recipient table`,
    'address-refused',
  ],
  [550, `No such user ${kim}`, 'address-refused'],
  [553, `5.1.3 <${kim}> is not a valid address`, 'address-refused'],
  [450, `4.2.0 <${kim}>: Greylisted`, 'unavailable'],
  [554, `5.7.1 <${kim}>: Relay access denied`, 'unavailable'],
  [550, 'relay not permitted', 'unavailable'],
  [550, 'SMTP AUTH is required', 'unavailable'],
])(
  'a recipient met with %i %s is %s, and is not logged',
  async (responseCode, words, code) => {
    const { ask, lines } = await start({
      onRcptTo: (_address, _session, done) =>
        done(Object.assign(new Error(words), { responseCode })),
    });
    lines.length = 0;
    expect((await ask()).code).toBe(code);
    expect(lines).toHaveLength(code === 'unavailable' ? 1 : 0);
    expect(lines.join()).not.toContain('kim');
  },
);

test('a mail server that is slow at every step is given up on', async () => {
  const slowly = (...step) => void setTimeout(step.at(-1), 6000).unref();
  const { ask, mailbox } = await start({
    onConnect: slowly,
    onMailFrom: slowly,
    onRcptTo: slowly,
  });
  expect((await ask()).code).toBe('unavailable');
  expect(mailbox.mails).toEqual([]);
});
