import type { Receipt } from '@route-distance/contract';

/** What the store sells, in its own words and currency. */
export interface Offer {
  title: string;
  terms: string;
}

/** An app store's billing. Only the server's word makes anyone premium. */
export interface Billing {
  /** Undefined where purchases are not set up. */
  getOffer(): Promise<Offer | undefined>;
  purchase(): Promise<Receipt | 'declined' | 'cancelled'>;
  /** The receipts of earlier purchases, newest first. */
  restore(): Promise<Receipt[]>;
}
