import type { ErrorCode } from '@route-distance/contract';
import { strings } from '../strings';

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
  | { kind: 'refused'; code: ErrorCode; message: string }
  | { kind: 'unreadable' | 'too-new' | 'read-failed'; what: string };

/** Carries a failure through a rejected promise. */
export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof FailureError ? error.failure : { kind: 'unexpected' };
}

export function isRefusal(failure: Failure, code: ErrorCode): boolean {
  return failure.kind === 'refused' && failure.code === code;
}

export function describeFailure(failure: Failure): {
  title: string;
  body: string;
} {
  switch (failure.kind) {
    case 'refused':
      return { title: strings.failures.refused.title, body: failure.message };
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
