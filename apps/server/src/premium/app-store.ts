import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { readSigned } from './app-store-signature';
import {
  NEVER,
  refuseReceipt,
  refuseSetting,
  type Purchase,
  type ReadReceipt,
} from './store';

export interface AppStoreOptions {
  readonly root: X509Certificate;
  readonly bundleId: string;
  readonly productId: string;
  readonly environments: readonly string[];
}

/** One period of a subscription. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  purchaseDate: z.number().default(0),
  expiresDate: z.number().default(0),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});

/** Reads StoreKit's signed transactions. Nothing is sent to Apple. */
export function appStore(options: AppStoreOptions): ReadReceipt {
  return async (receipt) => {
    const sale = await readTransaction(receipt, options);
    if (!sale) throw refuseReceipt('It is from another App Store environment.');
    if (!sale.isPremium) throw refuseSetting('PREMIUM_PRODUCT_ID');
    return sale.purchase;
  };
}

/** Undefined for a transaction from an environment that does not count. */
export async function readTransaction(jws: string, options: AppStoreOptions) {
  const sale = await readSigned(jws, transactionSchema, options.root);
  if (sale.bundleId !== options.bundleId)
    throw refuseSetting('APPLE_BUNDLE_ID');
  if (!options.environments.includes(sale.environment)) return undefined;

  const isPremium = sale.productId === options.productId;
  const isVoid =
    !isPremium || sale.isUpgraded || sale.revocationDate !== undefined;
  const paidUntil = isVoid ? NEVER : new Date(sale.expiresDate);
  const purchase: Purchase = {
    id: `${sale.environment} ${sale.originalTransactionId}`,
    // A past period says nothing of what is paid now.
    paidUntil: sale.expiresDate > Date.now() ? paidUntil : undefined,
    graceUntil: isVoid ? NEVER : undefined,
    periodFrom: new Date(sale.purchaseDate),
    statedAt: new Date(sale.signedDate),
    buyerId: sale.appAccountToken,
  };
  return { purchase, isPremium };
}
