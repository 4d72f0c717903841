import { createServiceContext } from '@/core/wiring/service-context';
import type { Purchases } from '../domain/purchases';
import type { TestCheckout } from '../domain/test-checkout';

export const [PremiumProvider, usePremium] = createServiceContext<{
  purchases: Purchases;
  checkout: TestCheckout;
}>('Premium');
