import type { Account, Receipt } from '@route-distance/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { Billing } from './billing';

/** Purchases that the server has not answered for good, by their buyer's id. */
export interface UnconfirmedPurchases {
  store: StoreApi<Record<string, Receipt | undefined>>;
  /** Holds at once, and after a restart unless the write fails. */
  set(userId: string, receipt: Receipt | undefined): Promise<void>;
}

/** Calls to the server reject with a `FailureError`, or update the session. */
export interface PurchaseServices {
  billing: Billing;
  unconfirmed: UnconfirmedPurchases;
  /** Resolves to whether the user is signed in, after asking if need be. */
  signIn(): Promise<boolean>;
  userId(): string | undefined;
  isOffline(): boolean;
  fetchAccount(): Promise<Account>;
  verify(receipt: Receipt): Promise<Account>;
}
