import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../limits';
import { startTestServer } from '../testing/test-server';
import { timeIn } from '../time';
import { googlePlay } from './google-play';

const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES = '/androidpublisher/v3/applications/com.example.app/purchases';

const sale = (state = 'ACTIVE', item = {}) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  lineItems: [{ productId: 'premium', expiryTime: timeIn(DAY_MS), ...item }],
});

/** The server, with a loopback mock of Google Play that knows `sales`. */
async function start(sales) {
  const acknowledged = [];
  const mock = Fastify({ forceCloseConnections: true });
  mock.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    async (_, text) => text,
  );
  mock.post('/token', async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion');
    await jwtVerify(assertion, keys.publicKey, { audience: token_uri });
    return { access_token: 'granted' };
  });
  mock.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, (request, reply) => {
    if (request.headers.authorization !== 'Bearer granted') reply.code(401);
    const found = sales[request.params.token] ?? 404;
    return typeof found === 'number' ? reply.code(found).send() : found;
  });
  mock.post(
    `${PURCHASES}/subscriptions/premium/tokens/:call`,
    async (request) => acknowledged.push(request.params.call),
  );
  const apiOrigin = await mock.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => mock.close());
  const token_uri = `${apiOrigin}/token`;

  const google = googlePlay({
    serviceAccount: {
      client_email: 'billing@example.com',
      private_key: keys.privateKey,
      token_uri,
    },
    packageName: 'com.example.app',
    productId: 'premium',
    apiOrigin,
  });
  const server = await startTestServer({ swap: { stores: { google } } });
  const user = await server.signIn();
  const show = (receipt, { call } = user) =>
    call('POST', '/premium/verify', { store: 'google', receipt });
  const isPremium = async () => (await user.call('GET', '/me')).body.premium;
  return { ...server, show, isPremium, acknowledged };
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'accepts and acknowledges a subscription that is %s',
  async (state) => {
    const paid = sale(state);
    const { show, acknowledged } = await start({ 'a.b': paid });
    const { body } = await show('a.b');
    expect(body.premiumUntil).toBe(paid.lineItems[0].expiryTime);
    expect(acknowledged).toEqual(['a.b:acknowledge']);
  },
);

test('refuses unpaid, expired, foreign and unknown purchases', async () => {
  const sales = {
    pending: sale('PENDING', { expiryTime: undefined }),
    held: sale('ON_HOLD'),
    over: sale('CANCELED', { expiryTime: timeIn(-1) }),
    foreign: sale('ACTIVE', { productId: 'coins' }),
    gone: 410,
  };
  const { show, isPremium } = await start(sales);
  for (const token of [...Object.keys(sales), 'unknown', '..', 'a/b']) {
    expect((await show(token)).code).toBe('receipt-refused');
  }
  expect(await isPremium()).toBe(false);
});

test('an outage keeps premium and logs no token; a refund ends it', async () => {
  const sales = { secret: sale() };
  const { show, isPremium, lines } = await start(sales);
  await show('secret');
  sales.secret = 500;
  expect((await show('secret')).code).toBe('unavailable');
  expect(await isPremium()).toBe(true);
  expect(lines.join()).not.toContain('secret');
  sales.secret = sale('EXPIRED');
  await show('secret');
  expect(await isPremium()).toBe(false);
});

test('a purchase that replaces another ends the old one', async () => {
  const sales = { old: sale(), new: { ...sale(), linkedPurchaseToken: 'old' } };
  const { show, isPremium, signIn } = await start(sales);
  await show('old');
  expect((await show('new', await signIn())).body.premium).toBe(true);
  expect(await isPremium()).toBe(false);
});
