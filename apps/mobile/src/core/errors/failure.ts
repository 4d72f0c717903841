import type { ErrorCode } from '@route-distance/contract';
import { strings } from '../strings';
import { reportUnexpected } from './unexpected-errors';

/** Everything that can go wrong at the app's edges. */
export type Failure =
  | {
      kind:
        | 'offline'
        | 'unreachable'
        | 'timeout'
        | 'unauthorized'
        | 'write-failed'
        | 'unexpected';
    }
  | { kind: 'refused'; code: ErrorCode; reason?: string; message: string }
  | { kind: 'unreadable' | 'too-new' | 'read-failed'; what: string };

/** Carries a failure through a rejected promise. */
export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

/** Any other error is a fault of the app, and goes to the crash reports. */
export function failureOf(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  reportUnexpected(error);
  return { kind: 'unexpected' };
}

export function isRefusal(failure: Failure, code: ErrorCode): boolean {
  return failure.kind === 'refused' && failure.code === code;
}

export function describeFailure(failure: Failure): {
  title: string;
  body: string;
} {
  switch (failure.kind) {
    case 'refused': {
      const { code, reason = code, message } = failure;
      const words: Partial<Record<string, string>> = strings.refusals;
      // Only a code from a newer server is left in that server's words.
      const body = words[reason] ?? words[code] ?? message;
      return { title: strings.failures.refused.title, body };
    }
    case 'unreadable':
    case 'too-new':
    case 'read-failed': {
      const { title, body } = strings.failures[failure.kind];
      return { title, body: body(failure.what) };
    }
    default:
      return strings.failures[failure.kind];
  }
}
