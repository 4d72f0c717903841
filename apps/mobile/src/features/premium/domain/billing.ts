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
  /**
   * Names the buyer to the store, as StoreKit's `appAccountToken` or Play
   * Billing's `obfuscatedAccountId`, so that no other account can claim it.
   */
  purchase(
    userId: string,
  ): Promise<Receipt | 'pending' | 'declined' | 'cancelled'>;
  /**
   * The receipts of earlier purchases of premium, newest first. It is called
   * before each purchase too, so it asks nothing of the user.
   */
  restore(): Promise<Receipt[]>;
}
