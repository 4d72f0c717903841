const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const MB = 1024 * 1024;

/** Limits that only the server needs. The rest are in the contract. */
export const SERVER_LIMITS = {
  bodyBytes: 64 * 1024,
  /** A route with every field at its limit is about 420 KB. */
  routeBodyBytes: 512 * 1024,
  codeLifeMs: 10 * MINUTE_MS,
  codeTries: 5,
  codesPerWindow: 10,
  codeWindowMs: 60 * MINUTE_MS,
  sessionLifeMs: 365 * DAY_MS,
  sessionsPerAccount: 100,
  deletedIdsPerAccount: 1000,
  sharesPerAccount: 5000,
  shareBytesPerAccount: 16 * MB,
  /** With less free on SQLite's disk, the server is not healthy. */
  leastFreeBytes: 16 * MB,
  /** From a deleted account to the rewriting of the SQLite file. */
  rewriteDelayMs: 60 * MINUTE_MS,
  /** How long a refusal waits for the rest of its request. */
  drainMs: 2000,
  /** How long closing waits for open requests. The app gives up by then. */
  closingMs: 15_000,
  /** For one client address and one server process. */
  requestsPerMinute: {
    all: 3000,
    code: 30,
    signIn: 60,
    share: 120,
    receipt: 30,
    contact: 10,
  },
} as const;
