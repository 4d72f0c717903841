import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { refuseReceipt, type Purchase, type ReadReceipt } from './store';

export interface GooglePlayOptions {
  readonly serviceAccount: {
    readonly client_email: string;
    readonly private_key: KeyObject;
    readonly token_uri: string;
  };
  readonly packageName: string;
  readonly productId: string;
  readonly apiOrigin?: string;
}

/** For all calls together, inside the app's own 15 s. */
const TIMEOUT_MS = 12_000;

/** A cancelled subscription runs to the end of what was paid. */
const PAID_STATE = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
    }),
  ),
});

/** Looks purchase tokens up in Google Play, and acknowledges new ones. */
export function googlePlay(options: GooglePlayOptions): ReadReceipt {
  return (token) =>
    lookUp(token, options).catch((cause) => {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal('unavailable', 'Google Play did not answer.', {
        cause,
      });
    });
}

async function lookUp(
  token: string,
  options: GooglePlayOptions,
): Promise<Purchase> {
  // The token becomes a part of the path, and must stay one part.
  if (!/^[\w-][\w.-]*$/.test(token)) {
    throw refuseReceipt('It is not a purchase token.');
  }
  const { apiOrigin = 'https://androidpublisher.googleapis.com' } = options;
  const purchases = `${apiOrigin}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const headers = {
    authorization: `Bearer ${await fetchAccessToken(options, signal)}`,
    'content-type': 'application/json',
  };

  const reply = await fetch(`${purchases}/subscriptionsv2/tokens/${token}`, {
    headers,
    signal,
  });
  if ([400, 404, 410].includes(reply.status)) {
    throw refuseReceipt('Google Play does not know this purchase.');
  }
  const sale = subscriptionSchema.parse(await requireOk(reply).json());
  const item = sale.lineItems.find(
    ({ productId }) => productId === options.productId,
  );
  if (!item) throw refuseReceipt('It is for another product.');

  const paidUntil = PAID_STATE.test(sale.subscriptionState) && item.expiryTime;
  if (
    paidUntil &&
    sale.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  ) {
    const url = `${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
    requireOk(
      await fetch(url, { method: 'POST', body: '{}', headers, signal }),
    );
  }
  return {
    id: token,
    paidUntil: paidUntil || new Date(0),
    statedAt: new Date(),
    replacesId: paidUntil ? sale.linkedPurchaseToken : undefined,
  };
}

async function fetchAccessToken(
  { serviceAccount }: GooglePlayOptions,
  signal: AbortSignal,
): Promise<string> {
  const scope = 'https://www.googleapis.com/auth/androidpublisher';
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(serviceAccount.private_key);
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const reply = await fetch(serviceAccount.token_uri, {
    method: 'POST',
    body,
    signal,
  });
  return z
    .object({ access_token: z.string() })
    .parse(await requireOk(reply).json()).access_token;
}

function requireOk(reply: Response): Response {
  if (reply.ok) return reply;
  throw new Error(`${new URL(reply.url).host} answered ${reply.status}`);
}
