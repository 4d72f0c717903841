import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { timeIn } from '../../time';
import { googlePlay } from '../google-play';
import { MONTH_MS } from './customer';

const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES = '/androidpublisher/v3/applications/:app/purchases';

/** A `SubscriptionPurchaseV2` whose period ends a month from now. */
export const subscription = (state = 'ACTIVE', item = {}) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  regionCode: 'JP',
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [
    {
      productId: 'premium',
      expiryTime: state.startsWith('PENDING') ? undefined : timeIn(MONTH_MS),
      autoRenewingPlan: /CANCELED|EXPIRED/.test(state)
        ? {}
        : { autoRenewEnabled: true },
      ...item,
    },
  ],
});

export const playError = (code, reason) => ({
  error: { code, message: reason, errors: [{ domain: 'global', reason }] },
});

/**
 * Google Play on loopback. `sales` holds each token's subscription or error,
 * or a promise of it.
 */
export async function mockGooglePlay(sales) {
  const app = Fastify({ forceCloseConnections: true });
  const answer = (reply, body) =>
    reply.code(body.error?.code ?? 200).send(body);
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_, text) => text);
  app.post('/token', async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion');
    await jwtVerify(assertion, keys.publicKey, { audience: token_uri });
    return { access_token: 'granted', token_type: 'Bearer', expires_in: 3599 };
  });
  async function preHandler({ headers, params }, reply) {
    if (headers.authorization !== 'Bearer granted')
      return answer(reply, playError(401, 'authError'));
    if (params.app === 'com.example.sibling')
      return answer(
        reply,
        playError(400, 'purchaseTokenDoesNotMatchPackageName'),
      );
    if (params.app !== 'com.example.app')
      return answer(reply, playError(404, 'applicationNotFound'));
  }
  app.get(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    { preHandler },
    async ({ params: { token } }, reply) => {
      play.reads++;
      const state = play.acknowledged.includes(token)
        ? 'ACKNOWLEDGED'
        : 'PENDING';
      const found = (await sales[token]) ?? playError(400, 'invalid');
      const acknowledgementState = `ACKNOWLEDGEMENT_STATE_${state}`;
      return answer(
        reply,
        found.error ? found : { ...found, acknowledgementState },
      );
    },
  );
  app.post(
    `${PURCHASES}/subscriptions/premium/tokens/:token(^[^:]+)::acknowledge`,
    { preHandler },
    async ({ params }, reply) => {
      if (play.failsToAcknowledge)
        return answer(reply, playError(503, 'backendError'));
      play.acknowledged.push(params.token);
      return reply.code(204).send();
    },
  );
  const apiOrigin = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const token_uri = `${apiOrigin}/token`;

  const play = {
    reads: 0,
    acknowledged: [],
    failsToAcknowledge: false,
    /** The server's Google Play store, pointed at this mock. */
    store: (options = {}) =>
      googlePlay({
        serviceAccount: {
          client_email: 'billing@example.com',
          private_key: keys.privateKey,
          token_uri,
        },
        packageName: 'com.example.app',
        productId: 'premium',
        apiOrigin,
        ...options,
      }),
  };
  return play;
}
