import type { Account } from '@route-distance/contract';

/** How long the confirmed premium flag still holds, in ms; 0 if it does not. */
export function premiumLeftMs(
  account: Account | undefined,
  nowMs: number,
): number {
  if (!account?.premium) return 0;
  if (!account.premiumUntil) return Infinity;
  return Math.max(0, Date.parse(account.premiumUntil) - nowMs);
}
