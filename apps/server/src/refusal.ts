import type { ErrorCode, ErrorReason } from '@route-distance/contract';

/** Thrown to answer a request with one of the contract's errors. */
export class Refusal extends Error {
  readonly reason?: ErrorReason;

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** A `cause` is logged for the operator and never sent. */
    options?: ErrorOptions & { reason?: ErrorReason },
  ) {
    super(message, options);
    this.reason = options?.reason;
  }
}
