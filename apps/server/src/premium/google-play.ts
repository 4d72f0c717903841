import { z } from 'zod';
import { DAY_MS } from '../limits';
import { Refusal } from '../refusal';
import { openPlayToken, type GooglePlayOptions } from './google-play-api';
import { NEVER, refuseSetting, type Purchase, type ReadReceipt } from './store';

/** How long Google's word is trusted: the longest that a refund goes unseen. */
const PAID_FRESH_MS = 60 * 60_000;
/** The same, while a payment or an acknowledgement is awaited. */
const AWAITED_FRESH_MS = 60_000;
/** Google tries a renewal for a day before it changes the state. */
const SILENT_GRACE_MS = DAY_MS;

/** A cancelled subscription runs to the end of what was paid. */
const PAID = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const NEVER_PAID = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const OVER = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().default(NEVER),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    }),
  ),
});

/** Looks purchase tokens up in Google Play. */
export function googlePlay(options: GooglePlayOptions): ReadReceipt {
  return (token, signal) =>
    lookUp(token, options, signal).catch((cause) => {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal('unavailable', 'Google Play did not answer.', {
        cause,
      });
    });
}

async function lookUp(
  token: string,
  options: GooglePlayOptions,
  signal: AbortSignal,
): Promise<Purchase> {
  // Dated before asking, so that a slow answer never undoes a later one.
  const asked = { id: token, statedAt: new Date() };
  const play = await openPlayToken(token, options, signal);
  const answer = await play.readSubscription();
  if (!answer) return { ...asked, paidUntil: NEVER, graceUntil: NEVER };

  const sale = subscriptionSchema.parse(answer);
  const item = sale.lineItems.find(
    ({ productId }) => productId === options.productId,
  );
  if (!item) throw refuseSetting('PREMIUM_PRODUCT_ID');
  const state = sale.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  const isPaid = PAID.includes(state);
  const paidUntil = isPaid ? item.expiryTime : NEVER;
  const renews = state === 'ACTIVE' && item.autoRenewingPlan?.autoRenewEnabled;
  const isNew =
    isPaid && sale.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const leftMs = paidUntil.getTime() - asked.statedAt.getTime();
  const freshMs =
    leftMs > 0
      ? Math.min(leftMs, isNew ? AWAITED_FRESH_MS : PAID_FRESH_MS)
      : AWAITED_FRESH_MS;

  return {
    ...asked,
    paidUntil,
    graceUntil: renews ? later(paidUntil, SILENT_GRACE_MS) : NEVER,
    buyerId: sale.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacesId: NEVER_PAID.includes(state)
      ? undefined
      : sale.linkedPurchaseToken,
    isPending: state === 'PENDING',
    staleAt: OVER.includes(state) ? undefined : later(asked.statedAt, freshMs),
    acknowledge: isNew ? play.acknowledge : undefined,
  };
}

const later = (date: Date, ms: number) => new Date(date.getTime() + ms);
