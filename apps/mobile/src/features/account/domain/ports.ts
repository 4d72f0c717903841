import type { Account } from '@route-distance/contract';

export interface SignedIn {
  token: string;
  account: Account;
}

/** The server's account calls. Each rejects with a `FailureError`. */
export interface AccountApi {
  sendCode(email: string): Promise<void>;
  createSession(email: string, code: string): Promise<SignedIn>;
  endSession(token: string): Promise<void>;
  fetchAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  /** Needs no sign-in. False for an account that the server never had. */
  isDeleted(userId: string): Promise<boolean>;
}

/** Keeps a sign-in across restarts. A failed write is reported to the user. */
export interface SessionStorage {
  /** An account without a token is one whose session ended by itself. */
  read(): Promise<Partial<SignedIn> | undefined>;
  write(signedIn: SignedIn): Promise<void>;
  /** Does nothing once that account has signed out, here or in another window. */
  updateAccount(account: Account): Promise<void>;
  dropToken(): Promise<void>;
  /** Resolves to whether the sign-in is gone from the device. */
  clear(): Promise<boolean>;
  /** Calls back when another window has changed the sign-in. */
  watch(onChange: () => void): void;
}

/** Tokens that were signed out here, which the server has yet to end. */
export interface RetiredTokens {
  read(): Promise<string[]>;
  write(tokens: readonly string[]): Promise<void>;
}
