import { describe, expect, test } from 'vitest';
import { SERVER_LIMITS } from './limits';
import { sampleRegionDir } from './paths';
import { localReceipt } from './testing/client';
import { openMailbox } from './testing/mailbox';
import { contactMessage, deployment, namedRoute } from './testing/samples';
import { startTestServer } from './testing/test-server';

async function deploy(settings = {}) {
  const mailbox = await openMailbox();
  const env = { ...deployment(mailbox.url), LOCAL_NETWORK: '1', ...settings };
  return { ...(await startTestServer({ env, mailbox })), mailbox };
}

describe('a deployment', () => {
  test('mails the code, prints none, and links to its own address', async () => {
    const { signIn, codeFor, lines } = await deploy();
    const { call, email } = await signIn();
    expect(lines.join()).not.toContain(codeFor(email));
    const { body } = await call('POST', '/share', namedRoute());
    expect(body.url).toBe(`https://routes.example.com/s/${body.token}`);
  });

  test('says when mail is down, and does not count those codes', async () => {
    const { call, mailbox } = await deploy();
    const ask = () => call('POST', '/auth/code', { email: 'kim@example.com' });
    mailbox.isDown = true;
    for (let i = 0; i < SERVER_LIMITS.codesPerWindow; i++) {
      expect((await ask()).code).toBe('unavailable');
    }
    mailbox.isDown = false;
    expect((await ask()).status).toBe(204);
  });

  test('counts no local purchase, old or new', async () => {
    const local = await startTestServer();
    const { email } = await local.signInPremium();
    const { call, account } = await (await deploy(local.storage)).signIn(email);
    expect(account.premium).toBe(false);
    const reply = await call('POST', '/premium/verify', localReceipt());
    expect(reply.code).toBe('local-only');
  });

  test('never shows the sample region', async () => {
    const { call } = await deploy({ REGION_DIR: undefined });
    const { body } = await call('GET', '/config');
    expect(body.localMode).toBe(false);
    expect(JSON.stringify(body)).not.toContain('/map/region/');
    await expect(deploy({ REGION_DIR: sampleRegionDir })).rejects.toThrow(
      /^REGION_DIR: .*sample region/,
    );
  });

  test.each([
    ['ignores forwarded addresses', '', (i) => `192.0.2.${i}`, 1],
    ["counts by its proxy's word", 'loopback', (i) => `192.0.2.${i}`, 0],
    [
      "ignores a client's own word",
      'loopback',
      (i) => `192.0.2.${i}, 198.51.100.1`,
      1,
    ],
    ['ignores a port', 'loopback', (i) => `192.0.2.1:${5000 + i}`, 1],
    ['ignores an IPv6 port', 'loopback', (i) => `[2001:db8::${i}]:${i}`, 1],
    ['ignores a bare IPv6 port', 'loopback', (i) => `2001:db8::1:5000${i}`, 1],
    ['counts what is no address as one', 'loopback', (i) => `_hidden${i}`, 1],
    [
      'sees past a second proxy with a port',
      'loopback',
      (i) => `192.0.2.${i}:80, 127.0.0.2:80`,
      0,
    ],
  ])('%s', async (_, TRUST_PROXY, forwardedFor, refusals) => {
    const { call } = await deploy({ TRUST_PROXY });
    const codes = [];
    for (let i = 0; i <= SERVER_LIMITS.requestsPerMinute.contact; i++) {
      const headers = { 'x-forwarded-for': forwardedFor(i) };
      codes.push(
        (await call('POST', '/contact', contactMessage(), headers)).code,
      );
    }
    expect(codes.filter(Boolean)).toEqual(Array(refusals).fill('rate-limited'));
  });
});
