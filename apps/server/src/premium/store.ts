import type { Receipt } from '@route-distance/contract';
import { Refusal } from '../refusal';

export type StoreName = Receipt['store'];

/** The end of a purchase that gives no premium. */
export const NEVER = new Date(0);

/** What a store says of a purchase. An end that is left out stays as it was. */
export interface Purchase {
  /** The same over all renewals. */
  readonly id: string;
  readonly paidUntil?: Date;
  /** How long premium is held while the store tries to renew it. */
  readonly graceUntil?: Date;
  /** The start of the period spoken of, if not the purchase as a whole. */
  readonly periodFrom?: Date;
  /** When the store said so. */
  readonly statedAt: Date;
  /** The account that the app named to the store when it was bought. */
  readonly buyerId?: string;
  /** An earlier purchase that this one ends for good. */
  readonly replacesId?: string;
  /** Ordered, but not yet paid. */
  readonly isPending?: boolean;
  /** When to read the receipt again, from a store that sends no news. */
  readonly staleAt?: Date;
  /** Present while the store waits to hear that premium was given. */
  readonly acknowledge?: () => Promise<unknown>;
}

/** Throws a `Refusal` for a receipt that is not this app's premium. */
export type ReadReceipt = (
  receipt: string,
  signal: AbortSignal,
) => Promise<Purchase>;

/** The stores that this server is set up for. */
export type Stores = Partial<Record<StoreName, ReadReceipt>>;

export const refuseReceipt = (reason: string) =>
  new Refusal('receipt-refused', `receipt: ${reason}`);

export const refuseStore = (store: StoreName) =>
  store === 'local'
    ? new Refusal('local-only', 'Test purchases work only in local mode.')
    : new Refusal('not-set-up', 'This server is not set up for that store.');

/**
 * For a real purchase that a setting does not match. The setting may be what
 * is wrong, so the operator is told and the app keeps the receipt.
 */
export const refuseSetting = (name: string) =>
  new Refusal('not-set-up', 'This server is not set up for that purchase.', {
    cause: new Error(`${name} does not match a purchase.`),
  });
