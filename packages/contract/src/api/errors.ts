import { z } from 'zod';

/** Every refusal that the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  /** The sign-in code is wrong, used or expired. */
  'wrong-code': 400,
  unauthorized: 401,
  'premium-required': 403,
  'local-only': 403,
  'not-found': 404,
  /** The route changed since the revision that the request builds on. */
  stale: 409,
  'route-limit': 409,
  'share-limit': 409,
  'receipt-taken': 409,
  /** The store has yet to be paid; the receipt is worth showing again. */
  'receipt-pending': 409,
  /** The route was deleted; its id is never used again. */
  deleted: 410,
  'too-large': 413,
  'road-too-long': 422,
  'receipt-refused': 422,
  /** Mail cannot be delivered to the address. */
  'address-refused': 422,
  'rate-limited': 429,
  internal: 500,
  /** The operator has not set up this store, or has no road engine or data. */
  'not-set-up': 501,
  /** Mail or a store did not answer. */
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Narrows a code whose cases call for different advice. */
export type ErrorReason =
  'out-of-tries' | 'code-ended' | 'too-many-codes' | 'no-roads';

/** `code` and `reason` are open, so that an app can read a newer server. */
export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    reason: z.string().optional(),
    message: z.string(),
  }),
});
