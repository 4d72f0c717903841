import type { Receipt } from '@route-distance/contract';
import { Refusal } from '../refusal';

/** What a store says of a purchase. */
export interface Purchase {
  /** The same over all renewals. */
  readonly id: string;
  /** In the past for a purchase that was refunded or has lapsed. */
  readonly paidUntil: Date;
  /** When the store said so. An older statement never undoes a newer one. */
  readonly statedAt: Date;
  /** An earlier purchase that this one ends. */
  readonly replacesId?: string;
}

/** Throws a `Refusal` for a receipt that is not this app's premium. */
export type ReadReceipt = (receipt: string) => Promise<Purchase>;

/** The stores that this server is set up for. */
export type Stores = Partial<Record<Receipt['store'], ReadReceipt>>;

export const refuseReceipt = (reason: string) =>
  new Refusal('receipt-refused', `receipt: ${reason}`);
