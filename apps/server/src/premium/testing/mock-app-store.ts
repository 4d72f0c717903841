import { randomInt, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir } from '../../testing/scratch';
import { createRoot } from './certificate-chain';
import { MONTH_MS } from './customer';

const root = await createRoot();

/** The settings of a server that trusts this mock. */
export function appStoreSettings() {
  const APPLE_ROOT_CERT = join(scratchDir(), 'root.pem');
  writeFileSync(APPLE_ROOT_CERT, root.pem);
  return {
    APPLE_ROOT_CERT,
    APPLE_BUNDLE_ID: 'com.example.app',
    PREMIUM_PRODUCT_ID: 'premium',
  };
}

/** A `JWSTransactionDecodedPayload` for a month that starts now. */
export const transaction = (changes = {}) => ({
  transactionId: String(randomInt(1e12)),
  originalTransactionId: '1000',
  bundleId: 'com.example.app',
  productId: 'premium',
  type: 'Auto-Renewable Subscription',
  inAppOwnershipType: 'PURCHASED',
  environment: 'Production',
  purchaseDate: Date.now(),
  expiresDate: Date.now() + MONTH_MS,
  ...changes,
});

export const refunded = (sale) => ({
  ...sale,
  revocationDate: Date.now(),
  revocationReason: 0,
});

export const sign = (payload, faults?) =>
  root.sign({ ...payload, signedDate: Date.now() }, faults);

/** A `responseBodyV2`. `event` is the type, then any subtype after a space. */
export async function notification(event, sale?, renewal = {}) {
  const [notificationType, subtype] = event.split(' ');
  const { bundleId, environment, originalTransactionId, productId } =
    sale ?? transaction();
  const signedPayload = await sign({
    notificationType,
    subtype,
    notificationUUID: randomUUID(),
    version: '2.0',
    data: {
      appAppleId: 1234,
      bundleId,
      environment,
      ...(sale && {
        signedTransactionInfo: await sign(sale),
        signedRenewalInfo: await sign({
          originalTransactionId,
          productId,
          autoRenewProductId: productId,
          autoRenewStatus: 1,
          environment,
          ...renewal,
        }),
      }),
    },
  });
  return { signedPayload };
}
