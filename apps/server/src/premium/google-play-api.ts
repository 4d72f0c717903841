import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { refuseReceipt, refuseSetting } from './store';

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

/** The reasons that Google gives when the package name is at fault. */
const WRONG_PACKAGE = /applicationNotFound|DoesNotMatchPackageName/;

/** The Play Developer API's calls about one purchase token. */
export async function openPlayToken(
  token: string,
  options: GooglePlayOptions,
  signal: AbortSignal,
) {
  // The token becomes a part of the path, and must stay one part.
  if (!/^[\w-][\w.-]*$/.test(token)) {
    throw refuseReceipt('It is not a purchase token.');
  }
  const { apiOrigin = 'https://androidpublisher.googleapis.com' } = options;
  const purchases = `${apiOrigin}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  const headers = {
    authorization: `Bearer ${await fetchAccessToken(options, signal)}`,
    'content-type': 'application/json',
  };

  return {
    /** Undefined for one that ended so long ago that Google has dropped it. */
    async readSubscription(): Promise<unknown> {
      const url = `${purchases}/subscriptionsv2/tokens/${token}`;
      const reply = await fetch(url, { headers, signal });
      if (reply.status === 410) return undefined;
      if ([400, 404].includes(reply.status)) {
        throw WRONG_PACKAGE.test(await reply.text())
          ? refuseSetting('ANDROID_PACKAGE')
          : refuseReceipt('Google Play does not know this purchase.');
      }
      return requireOk(reply).json();
    },
    async acknowledge(): Promise<void> {
      const url = `${purchases}/subscriptions/${options.productId}/tokens/${token}:acknowledge`;
      requireOk(
        await fetch(url, { method: 'POST', body: '{}', headers, signal }),
      );
    },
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
