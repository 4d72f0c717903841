import { errorReplySchema, type ErrorCode } from '@route-distance/contract';
import { isAxiosError, isCancel } from 'axios';
import { failureOf, type Failure } from '../errors/failure';

/** The one place where an HTTP error becomes a failure. */
export function httpFailureOf(error: unknown): Failure {
  // Only the deadline cancels a request.
  if (isCancel(error)) return { kind: 'timeout' };
  if (!isAxiosError(error)) return failureOf(error);
  const reply = errorReplySchema.safeParse(error.response?.data);
  // A reply in any other shape comes from a proxy or a captive portal.
  if (!reply.success) return { kind: 'unreachable' };
  const { code, ...told } = reply.data.error;
  return error.response?.status === 401
    ? { kind: 'unauthorized' }
    : { kind: 'refused', code: code as ErrorCode, ...told };
}
