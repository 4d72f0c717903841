import { strings } from '@/core/strings';
import { useAccount, useIsPremium } from '@/features/account';

/** Undefined unless the user is premium; `until` words when that ends. */
export function useMembership(): { until?: string } | undefined {
  const premiumUntil = useAccount()?.premiumUntil;
  if (!useIsPremium()) return undefined;
  return {
    until: premiumUntil && strings.premium.until(new Date(premiumUntil)),
  };
}
