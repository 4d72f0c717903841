import { z } from 'zod';
import { readTransaction, type AppStoreOptions } from './app-store';
import { readSigned } from './app-store-signature';
import type { Purchase } from './store';

const notificationSchema = z.object({
  signedDate: z.number(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .default({}),
});

const renewalSchema = z.object({
  signedDate: z.number(),
  gracePeriodExpiresDate: z.number().default(0),
});

/**
 * Reads an App Store Server Notification, version 2. Its type is not needed,
 * as each carries the state that it leads to. Undefined if it tells of no
 * purchase that counts here, as a test notification does.
 */
export async function readNotification(
  signedPayload: string,
  options: AppStoreOptions,
): Promise<Purchase | undefined> {
  const { root } = options;
  const { data } = await readSigned(signedPayload, notificationSchema, root);
  if (!data.signedTransactionInfo) return undefined;
  const sale = await readTransaction(data.signedTransactionInfo, options);
  if (!sale || !data.signedRenewalInfo) return sale?.purchase;

  const renewal = await readSigned(data.signedRenewalInfo, renewalSchema, root);
  const { graceUntil = new Date(renewal.gracePeriodExpiresDate) } =
    sale.purchase;
  return { ...sale.purchase, graceUntil };
}
