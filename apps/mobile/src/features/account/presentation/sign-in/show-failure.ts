import type { ErrorCode } from '@route-distance/contract';
import { describeFailure, failureOf, isRefusal } from '@/core/errors/failure';
import { notifyFailure } from '@/core/notices/notices';

/** Shows a refusal of what was typed beside its field, and the rest as a notice. */
export function showFailure(
  code: ErrorCode,
  showInField: (error: { message: string }) => void,
) {
  return (error: unknown) => {
    const failure = failureOf(error);
    if (!isRefusal(failure, code)) return notifyFailure(failure);
    showInField({ message: describeFailure(failure).body });
  };
}
