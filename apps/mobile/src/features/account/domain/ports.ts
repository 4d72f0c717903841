import type { Account } from '@route-distance/contract';

export interface SignedIn {
  token: string;
  account: Account;
}

/** The server's account calls. Each rejects with a `FailureError`. */
export interface AccountApi {
  sendCode(email: string): Promise<void>;
  openSession(email: string, code: string): Promise<SignedIn>;
  closeSession(): Promise<void>;
  fetchAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
}

/** Keeps a sign-in across restarts. A failed write is reported to the user. */
export interface SessionStorage {
  read(): Promise<SignedIn | undefined>;
  write(signedIn: SignedIn): Promise<void>;
  writeAccount(account: Account): Promise<void>;
  /** Resolves to whether the sign-in is gone from the device. */
  clear(): Promise<boolean>;
}
